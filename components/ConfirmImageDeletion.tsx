import type {FC} from 'react';
import type {ThermalImage} from '../core/model/image';
import {useStoreDispatch} from '../store/hooks';
import {announce} from '../store/notice';
import {records} from '../store/records';
import {Confirm} from './Confirm';
import {strings} from './strings';

interface ConfirmImageDeletionProps {
  projectId: string;
  image: Pick<ThermalImage, 'id' | 'number'>;
  onClose: () => void;
  onDeleted?: () => Promise<void>;
}

export const ConfirmImageDeletion: FC<ConfirmImageDeletionProps> = ({
  projectId,
  image,
  onClose,
  onDeleted,
}) => {
  const dispatch = useStoreDispatch();
  const [deleteImage] = records.useDeleteImageMutation();
  const hasZips = records.useProjectQuery(projectId).data?.zipCount !== 0;

  const remove = async () => {
    onClose();
    const {error} = await deleteImage(image.id);
    if (!error) {
      await onDeleted?.();
      dispatch(announce(strings.imageDeleted));
    }
  };

  return (
    <Confirm
      title={strings.deleteImageTitle(image.number)}
      message={[
        strings.deleteImageMessage,
        ...(hasZips ? [strings.zipsKeepImage] : []),
      ].join('\n\n')}
      onConfirm={remove}
      onCancel={onClose}
    />
  );
};
