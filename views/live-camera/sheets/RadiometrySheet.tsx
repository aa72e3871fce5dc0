import {FormikProvider, useFormik} from 'formik';
import isEqual from 'lodash-es/isEqual';
import {useEffect, useMemo} from 'react';
import type {FC} from 'react';
import {object} from 'yup';
import {RadiometryFields} from '../../../components/forms/RadiometryFields';
import {settleEntries} from '../../../core/thermal/quantity';
import type {Radiometry} from '../../../core/thermal/radiometry';
import {
  RADIOMETRY_QUANTITIES,
  radiometrySchema,
} from '../../../core/thermal/radiometry';
import {useStoreDispatch, useStoreSelector} from '../../../store/hooks';
import {liveChanged} from '../../../store/live';
import {selectUnit} from '../../../store/settings';
import {strings} from '../strings';
import {Sheet} from './Sheet';

interface RadiometrySheetProps {
  radiometry: Radiometry;
  onClose: () => void;
}

export const RadiometrySheet: FC<RadiometrySheetProps> = ({
  radiometry,
  onClose,
}) => {
  const dispatch = useStoreDispatch();
  const unit = useStoreSelector(selectUnit);
  const form = useFormik({
    initialValues: {radiometry},
    validationSchema: useMemo(
      () => object({radiometry: radiometrySchema(unit)}),
      [unit],
    ),
    onSubmit: onClose,
  });
  const {values, initialValues} = form;

  // Each good value applies as it is typed. A refused one falls back to what the
  // sheet opened with, or typing 298 would leave 29 in force.
  useEffect(() => {
    const settled = settleEntries(
      RADIOMETRY_QUANTITIES,
      values.radiometry,
      unit,
      initialValues.radiometry,
    );
    if (!isEqual(settled, radiometry)) {
      dispatch(liveChanged({radiometry: settled}));
    }
  }, [dispatch, values, initialValues, unit, radiometry]);

  return (
    <Sheet
      title={strings.radiometry}
      onDone={form.submitForm}
      onCancel={() => {
        dispatch(liveChanged(initialValues));
        onClose();
      }}
      onClose={onClose}>
      <FormikProvider value={form}>
        <RadiometryFields name="radiometry" unit={unit} />
      </FormikProvider>
    </Sheet>
  );
};
