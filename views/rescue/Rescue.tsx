import {useCallback, useEffect, useState} from 'react';
import type {FC} from 'react';
import {Action} from '../../components/Action';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {ShareAction} from '../../components/share';
import {Spinner} from '../../components/Spinner';
import {TopBar} from '../../components/TopBar';
import {messageOf} from '../../core/errors';
import type {RescueZip} from '../../core/workspace/rescue';
import {rescueFiles} from '../../core/workspace/rescue';
import {useIsMounted} from '../../helpers/useIsMounted';
import {useServices, useStoreDispatch} from '../../store/hooks';
import {shareZip} from '../../store/workspaceActions';
import {strings} from './strings';

/** Makes one ZIP of every image file and the database, without opening that. */
export const Rescue: FC = () => {
  const dispatch = useStoreDispatch();
  const {host} = useServices();
  const [state, setState] = useState<{zip?: RescueZip; failure?: string}>({});

  const isWatched = useIsMounted();

  const run = useCallback(() => {
    setState({});
    rescueFiles(host).then(
      zip => {
        setState({zip});
        if (isWatched.current) {
          void dispatch(shareZip(zip.filePath));
        }
      },
      error => setState({failure: messageOf(error)}),
    );
  }, [dispatch, host, isWatched]);
  useEffect(run, [run]);

  const {zip, failure} = state;
  return (
    <Page topBar={<TopBar title={strings.title} />}>
      {zip && (
        <Message
          icon="check-circle-outline"
          title={strings.created}
          detail={strings.describe(zip)}>
          <ShareAction path={zip.filePath} />
        </Message>
      )}
      {failure !== undefined && (
        <Message
          icon="alert-circle-outline"
          title={strings.failed}
          detail={failure}>
          <Action kind="contained" label={strings.retry} onPress={run} />
        </Message>
      )}
      {!zip && failure === undefined && <Spinner />}
    </Page>
  );
};
