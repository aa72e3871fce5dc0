import {FormikProvider} from 'formik';
import isEqual from 'lodash-es/isEqual';
import type {FC} from 'react';
import {settleEntries} from '../../../core/thermal/quantity';
import type {Radiometry} from '../../../core/thermal/radiometry';
import {
  RADIOMETRY_QUANTITIES,
  radiometrySchema,
} from '../../../core/thermal/radiometry';
import {useStoreSelector} from '../../../store/hooks';
import {selectUnit} from '../../../store/settings';
import {Action} from '../../Action';
import {RadiometryFields} from '../../forms/RadiometryFields';
import {useChoice, useViewfinder} from '../context';
import {strings} from '../strings';
import {Sheet} from './Sheet';
import {useSheetForm} from './useSheetForm';

export interface RadiometryBase {
  /** The name of the key that goes back to these values. */
  label: string;
  radiometry: Radiometry;
}

interface RadiometrySheetProps {
  base: RadiometryBase;
  onClose: () => void;
}

export const RadiometrySheet: FC<RadiometrySheetProps> = ({base, onClose}) => {
  const viewfinder = useViewfinder();
  const unit = useStoreSelector(selectUnit);
  const radiometry = useChoice('radiometry');
  const {form, ...actions} = useSheetForm(radiometry, radiometrySchema(unit), {
    // A refused value falls back to what the sheet opened with, or typing 298
    // would leave 29 in force.
    settle: (entries, opening) =>
      settleEntries(RADIOMETRY_QUANTITIES, entries, unit, opening),
    apply: settled => viewfinder.choose({radiometry: settled}),
  });

  return (
    <Sheet title={strings.radiometry} onClose={onClose} {...actions}>
      <FormikProvider value={form}>
        <RadiometryFields name="entries" unit={unit} />
        <Action
          icon="restore"
          label={base.label}
          disabled={isEqual(form.values.entries, base.radiometry)}
          onPress={() => form.setValues({entries: base.radiometry})}
        />
      </FormikProvider>
    </Sheet>
  );
};
