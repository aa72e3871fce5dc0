import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';
import {Action} from '../../components/Action';
import {Message} from '../../components/Message';
import {countOf, formatFileSize, joinParts} from '../../helpers/format';
import {records} from '../../store/records';
import {strings} from './strings';
import {useShare} from './useShare';
import {useExport} from './useExport';

export const ExportStatus: FC<{projectId: string}> = ({projectId}) => {
  const share = useShare();
  const [state, run] = useExport(projectId);
  const {data: zips, isFetching} = records.useExportsQuery(projectId);

  switch (state.outcome) {
    case 'working':
      return (
        <Message
          icon="folder-zip-outline"
          title={strings.working}
          detail={`${Math.round(state.share * 100)} %`}>
          <View style={styles.progress}>
            <ProgressBar
              aria-label={strings.progress}
              animatedValue={state.share}
            />
          </View>
        </Message>
      );
    case 'created': {
      const {id, filePath, sizeBytes} = state.record;
      if (!isFetching && zips?.every(zip => zip.id !== id)) {
        return (
          <Message icon="trash-can-outline" title={strings.deleted}>
            <Action
              kind="contained"
              label={strings.again}
              onPress={() => run()}
            />
          </Message>
        );
      }
      const contents = joinParts(
        countOf(state.imageCount, 'image'),
        formatFileSize(sizeBytes),
      );
      return (
        <Message
          icon="check-circle-outline"
          title={strings.created}
          detail={`${contents}\n\n${strings.howToOpen}`}>
          <Action
            kind="contained"
            icon="share-variant"
            label={strings.share}
            onPress={() => share(filePath)}
          />
        </Message>
      );
    }
    case 'damaged':
      return (
        <Message
          icon="image-broken-variant"
          title={strings.damaged}
          detail={strings.describeDamage(state.images)}>
          <Action
            kind="contained"
            label={strings.exportOthers}
            onPress={() => run(state.images.map(image => image.id))}
          />
        </Message>
      );
    case 'failed':
      return (
        <Message
          icon="alert-circle-outline"
          title={state.message}
          detail={`${strings.failed}.`}>
          <Action
            kind="contained"
            label={strings.retry}
            onPress={() => run()}
          />
        </Message>
      );
  }
};

const styles = StyleSheet.create({progress: {alignSelf: 'stretch', height: 4}});
