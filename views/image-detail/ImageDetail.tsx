import type {FC} from 'react';
import {PendingPage} from '../../components/PendingPage';
import type {Screens} from '../../helpers/navigation';
import {records} from '../../store/records';
import {ImagePage} from './ImagePage';

export const ImageDetail: FC<Screens['ImageDetail']> = ({imageId}) => {
  // Not from the project's list, which may not have the last note yet.
  const query = records.useImageQuery(imageId);
  return query.data ? (
    <ImagePage image={query.data} />
  ) : (
    <PendingPage query={query} />
  );
};
