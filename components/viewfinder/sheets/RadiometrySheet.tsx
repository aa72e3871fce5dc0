import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {settleEntries} from '../../../core/thermal/quantity';
import type {Radiometry} from '../../../core/thermal/radiometry';
import {
  RADIOMETRY_KEYS,
  RADIOMETRY_QUANTITIES,
  radiometrySchema,
} from '../../../core/thermal/radiometry';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import type {RadiometryBase} from '../../forms/RadiometryFields';
import {RadiometryFields} from '../../forms/RadiometryFields';
import {useChoice, useViewfinder} from '../context';
import {strings} from '../strings';
import {Sheet} from './Sheet';
import {useSheetForm} from './useSheetForm';

interface RadiometrySheetProps {
  base: RadiometryBase;
  onClose: () => void;
}

export const RadiometrySheet: FC<RadiometrySheetProps> = ({base, onClose}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const radiometry = useChoice('radiometry');
  const read = (entries: Radiometry, fallback: Radiometry) =>
    settleEntries(RADIOMETRY_QUANTITIES, entries, unit, fallback);
  const schema = radiometrySchema(unit).test((entries, {path, createError}) => {
    const typed = read(entries, radiometry);
    const message = base.refusalOf?.(typed);
    if (!message) {
      return true;
    }
    const isToBlame = (key: keyof Radiometry) =>
      !base.refusalOf!({...typed, [key]: base.radiometry[key]});
    const field = RADIOMETRY_KEYS.find(isToBlame) ?? 'emissivity';
    return createError({path: `${path}.${field}`, message});
  });
  const {form, ...actions} = useSheetForm(radiometry, schema, {
    // A refused value falls back to what the sheet opened with, or typing 298
    // would leave 29 in force.
    settle: (entries, opening) => {
      const typed = read(entries, opening);
      return base.refusalOf?.(typed) ? opening : typed;
    },
    apply: settled => viewfinder.choose({radiometry: settled}),
  });

  return (
    <Sheet title={strings.radiometry} onClose={onClose} {...actions}>
      <FormikProvider value={form}>
        <RadiometryFields name="entries" unit={unit} base={base} />
      </FormikProvider>
    </Sheet>
  );
};
