import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Action} from '../../components/Action';
import {Message} from '../../components/Message';
import {RescueAction} from '../../components/RescueAction';
import {ShareAction} from '../../components/zips/ShareAction';
import {describeDamage} from '../../core/export/manifest';
import {strings} from './strings';
import type {ExportState, RunExport} from './useExport';

interface ExportStatusProps {
  projectId: string;
  state: ExportState | {outcome: 'deleted'};
  run: RunExport;
}

export const ExportStatus: FC<ExportStatusProps> = ({
  projectId,
  state,
  run,
}) => {
  const runAs = (label: string, acceptDamage?: boolean) => (
    <Action kind="contained" label={label} onPress={() => run(acceptDamage)} />
  );

  switch (state.outcome) {
    case 'empty':
      return (
        <Message
          icon="image-off-outline"
          title={strings.empty}
          detail={strings.emptyDetail}>
          {runAs(strings.exportAnyway)}
        </Message>
      );
    case 'working':
      return (
        <Message
          icon="folder-zip-outline"
          title={strings.working}
          detail={`${Math.round(state.progress * 100)} %`}>
          <View style={styles.progress}>
            <ProgressBar
              aria-label={strings.progress}
              animatedValue={state.progress}
            />
          </View>
        </Message>
      );
    case 'created':
    case 'unchanged':
      return (
        <Message
          icon={
            state.damaged.length > 0
              ? 'alert-circle-outline'
              : 'check-circle-outline'
          }
          title={strings[state.outcome]}
          detail={[
            ...state.damaged.map(describeDamage),
            strings.howToOpen,
          ].join('\n')}>
          <ShareAction path={state.record.filePath} />
        </Message>
      );
    case 'deleted':
      return (
        <Message icon="trash-can-outline" title={strings.deleted}>
          {runAs(strings.again)}
        </Message>
      );
    case 'damaged':
      return (
        <Message
          icon="image-broken-variant"
          title={strings.damaged}
          detail={state.damaged.map(describeDamage).join('\n')}>
          {runAs(strings.exportIntact, true)}
          <RescueAction projectId={projectId} />
        </Message>
      );
    case 'failed':
      return (
        <Message
          icon="alert-circle-outline"
          title={state.message}
          detail={`${strings.failed}.`}>
          {runAs(strings.retry)}
          {state.isDatabaseFailure && <RescueAction projectId={projectId} />}
        </Message>
      );
  }
};

const styles = StyleSheet.create({progress: {alignSelf: 'stretch', height: 4}});
