import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {Action} from '../../components/Action';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {Spinner} from '../../components/Spinner';
import {TopBar} from '../../components/TopBar';
import {useConfirm} from '../../components/useConfirm';
import {messageOf} from '../../core/errors';
import type {OpenedImage} from '../../core/workspace/adjust';
import {openImage} from '../../core/workspace/adjust';
import type {Screens} from '../../helpers/navigation';
import {useNavigator} from '../../helpers/navigation';
import {useStoreDispatch} from '../../store/hooks';
import {announce} from '../../store/notice';
import {inWorkspace, records} from '../../store/records';
import {AdjustPage} from './AdjustPage';
import {strings} from './strings';

type Opening = {opened: OpenedImage} | {refusal: string};

const Refusal: FC<{imageId: string; reason: string}> = ({imageId, reason}) => {
  const {back} = useNavigator();
  const [restore] = records.useRestoreCapturedMutation();
  const [ask, dialog] = useConfirm();
  const image = records.useImageQuery(imageId).data;
  const goBackToCaptured = async () => {
    if (!(await restore(imageId)).error) {
      await back();
    }
  };
  return (
    <Message
      icon="alert-circle-outline"
      title={strings.refused}
      detail={reason}>
      {image?.adjustedAt && (
        <Action
          label={strings.restore}
          onPress={() => ask(goBackToCaptured, strings.drop)}
        />
      )}
      {dialog}
    </Message>
  );
};

export const Adjust: FC<Screens['Adjust']> = props => {
  const dispatch = useStoreDispatch();
  const [opening, setOpening] = useState<Opening>();
  const {imageId} = props;

  useEffect(() => {
    dispatch(inWorkspace(workspace => openImage(workspace, imageId))).then(
      opened => {
        setOpening({opened});
        if (opened.image.visualJpgPath && !opened.exposure.photoJpeg) {
          dispatch(announce(strings.photoLost));
        }
      },
      error => setOpening({refusal: messageOf(error)}),
    );
  }, [dispatch, imageId]);

  if (opening && 'opened' in opening) {
    return <AdjustPage opened={opening.opened} />;
  }
  return (
    <Page black={!opening} topBar={<TopBar />}>
      {opening ? <Refusal {...props} reason={opening.refusal} /> : <Spinner />}
    </Page>
  );
};
