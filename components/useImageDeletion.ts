import type {ReactNode} from 'react';
import type {ThermalImage} from '../core/model/image';
import {useStoreDispatch} from '../store/hooks';
import {announce} from '../store/notice';
import {records} from '../store/records';
import {strings} from './strings';
import {useConfirm} from './useConfirm';

/** Gives a function that asks and then deletes the image, and the dialog to render. */
export const useImageDeletion = (
  {id, number, projectId}: Pick<ThermalImage, 'id' | 'number' | 'projectId'>,
  onDeleted?: () => Promise<void>,
): [() => void, ReactNode] => {
  const dispatch = useStoreDispatch();
  const [ask, dialog] = useConfirm();
  const [deleteImage] = records.useDeleteImageMutation();
  const hasZips = records.useProjectQuery(projectId).data?.zipCount !== 0;
  const title = strings.deleteImageTitle(number);
  const message =
    strings.deleteImageMessage + (hasZips ? strings.zipsKeepImage : '');

  const remove = async () => {
    const {error} = await deleteImage(id);
    if (!error) {
      await onDeleted?.();
      dispatch(announce(strings.imageDeleted));
    }
  };
  return [() => ask(remove, {title, message}), dialog];
};
