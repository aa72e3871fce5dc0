import {useState} from 'react';
import type {FC} from 'react';
import {Confirm} from '../../components/Confirm';
import {BarIcon} from '../../components/TopBar';
import {useNavigator} from '../../helpers/navigation';
import {useStoreDispatch} from '../../store/hooks';
import {told} from '../../store/notice';
import {records} from '../../store/records';
import {strings} from './strings';

export const DeleteImage: FC<{id: string}> = ({id}) => {
  const {back} = useNavigator();
  const dispatch = useStoreDispatch();
  const [asking, setAsking] = useState(false);
  const {
    data: exported = false,
    isSuccess,
    isError,
  } = records.useImageExportedQuery(id, {skip: !asking});
  const [deleteImage] = records.useDeleteImageMutation();

  const remove = async () => {
    setAsking(false);
    const {error} = await deleteImage(id);
    if (!error) {
      await back();
      dispatch(told(strings.deleted));
    }
  };

  return (
    <>
      <BarIcon
        icon="trash-can-outline"
        label={strings.delete}
        onPress={() => setAsking(true)}
      />
      {asking && (isSuccess || isError) && (
        <Confirm
          title={strings.deleteTitle}
          message={strings.deleteMessage(exported)}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
};
