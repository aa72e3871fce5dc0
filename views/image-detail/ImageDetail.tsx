import {Formik} from 'formik';
import noop from 'lodash-es/noop';
import type {FC} from 'react';
import {PendingPage} from '../../components/PendingPage';
import {annotationSchema} from '../../core/model/annotationSchema';
import type {Annotation} from '../../core/model/image';
import type {Screens} from '../../helpers/navigation';
import {records} from '../../store/records';
import {ImagePage} from './ImagePage';

export const ImageDetail: FC<Screens['ImageDetail']> = ({
  projectId,
  imageId,
}) => {
  const query = records.useImagesQuery(projectId);
  const image = query.data?.images.find(({id}) => id === imageId);

  if (!image) {
    return <PendingPage query={query} />;
  }
  return (
    <Formik<Annotation>
      initialValues={{notes: image.notes, tags: image.tags}}
      initialTouched={{notes: true, tags: true}}
      validationSchema={annotationSchema}
      onSubmit={noop}>
      <ImagePage image={image} />
    </Formik>
  );
};
