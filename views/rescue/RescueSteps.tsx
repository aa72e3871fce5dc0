import {useState} from 'react';
import type {FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Action} from '../../components/Action';
import {Group} from '../../components/Group';
import {Message} from '../../components/Message';
import {Spinner} from '../../components/Spinner';
import {ShareAction} from '../../components/zips/ShareAction';
import {ZipRow} from '../../components/zips/ZipRow';
import {messageOf} from '../../core/errors';
import type {RescueContents, RescueZip} from '../../core/workspace/rescue';
import {rescueFiles} from '../../core/workspace/rescue';
import {raiseShield} from '../../helpers/tapShield';
import {useIsMounted} from '../../helpers/useIsMounted';
import {useServices, useStoreDispatch} from '../../store/hooks';
import {openShareSheet} from '../../store/workspaceActions';
import {strings} from './strings';

interface RescueStepsProps {
  contents: RescueContents;
  isOfAll: boolean;
}

interface Attempt {
  held: RescueContents;
  zip?: RescueZip;
  failure?: string;
}

/** Says what the ZIP will hold, and makes and shares it only when asked to. */
export const RescueSteps: FC<RescueStepsProps> = ({contents, isOfAll}) => {
  const dispatch = useStoreDispatch();
  const {host} = useServices();
  const isWatched = useIsMounted();
  const [attempt, setAttempt] = useState<Attempt>();
  const describe = isOfAll ? strings.describeAll : strings.describeProject;

  const create = async (held: RescueContents) => {
    raiseShield();
    setAttempt({held});
    try {
      const zip = await rescueFiles(host, held);
      setAttempt({held, zip});
      if (isWatched.current) {
        await dispatch(openShareSheet(zip.filePath));
      }
    } catch (error) {
      setAttempt({held, failure: messageOf(error)});
    }
  };
  const createAs = (label: string) => (
    <Action kind="contained" label={label} onPress={() => create(contents)} />
  );

  if (!attempt) {
    return (
      <Message
        icon="folder-zip-outline"
        title={isOfAll ? strings.everything : strings.oneProject}
        detail={describe(contents)}>
        {createAs(strings.create)}
      </Message>
    );
  }
  const {held, zip, failure} = attempt;
  if (!zip && failure === undefined) {
    return <Spinner />;
  }
  // Stored ZIPs that are in no rescue are offered one by one, which takes no room.
  const zipsApart = zip && held.storedZips.length ? [] : contents.storedZips;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {zip ? (
        <Message
          icon="check-circle-outline"
          title={strings.created}
          detail={`${describe(held)}\n\n${strings.describeZip(zip)}`}>
          <ShareAction path={zip.filePath} />
        </Message>
      ) : (
        <Message
          icon="alert-circle-outline"
          title={strings.failed}
          detail={failure}>
          {createAs(strings.retry)}
          {zipsApart.length > 0 && (
            <Action
              label={strings.leaveZipsOut}
              onPress={() => create({...contents, storedZips: []})}
            />
          )}
        </Message>
      )}
      {zipsApart.length > 0 && <Group title={strings.zipsApart} />}
      {zipsApart.map(path => (
        <ZipRow key={path} filePath={path} />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({fill: {flexGrow: 1}});
