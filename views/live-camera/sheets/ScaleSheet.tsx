import {FormikProvider, useFormik} from 'formik';
import type {FC} from 'react';
import {NumberField} from '../../../components/forms/NumberField';
import {fixedScaleSchema, scaleQuantities} from '../../../core/thermal/scale';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {liveChanged, selectLive} from '../../../store/live';
import {selectLimits, selectUnit} from '../../../store/settings';
import {strings} from '../strings';
import {Sheet} from './Sheet';

export const ScaleSheet: FC<{onClose: () => void}> = ({onClose}) => {
  const dispatch = useStoreDispatch();
  const unit = useStoreSelector(selectUnit);
  const {range} = useStoreSelector(selectLimits);
  const {scale} = useStoreSelector(selectLive);
  const schema = fixedScaleSchema(range, unit);
  const quantities = scaleQuantities(range);
  const form = useFormik({
    initialValues: scale.mode === 'fix' ? scale : range,
    validationSchema: schema,
    onSubmit: values => {
      dispatch(liveChanged({scale: {...schema.cast(values), mode: 'fix'}}));
      onClose();
    },
  });

  return (
    <Sheet
      title={strings.fixedScale}
      onDone={form.submitForm}
      onCancel={onClose}
      onClose={onClose}>
      <FormikProvider value={form}>
        <NumberField name="lowC" quantity={quantities.lowC} unit={unit} />
        <NumberField name="highC" quantity={quantities.highC} unit={unit} />
      </FormikProvider>
    </Sheet>
  );
};
