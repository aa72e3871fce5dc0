import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Choices} from '../../components/forms/Choices';
import {FieldFrame} from '../../components/forms/FieldFrame';
import type {Preferences} from '../../core/model/preferences';
import {settleEntries} from '../../core/thermal/quantity';
import {RADIOMETRY_QUANTITIES} from '../../core/thermal/radiometry';
import type {Unit} from '../../core/thermal/units';
import {UNITS, unitSign} from '../../core/thermal/units';
import {strings} from './strings';

const OPTIONS = UNITS.map(value => ({value, label: unitSign(value)}));

export const UnitField: FC = () => {
  const {values, setValues} = useFormikContext<Preferences>();

  // What was typed in the old unit is converted, not read anew in the new one.
  const change = (unit: Unit) =>
    setValues({
      ...values,
      unit,
      defaultRadiometry: settleEntries(
        RADIOMETRY_QUANTITIES,
        values.defaultRadiometry,
        values.unit,
        values.defaultRadiometry,
      ),
    });

  return (
    <FieldFrame label={strings.unit}>
      <Choices options={OPTIONS} value={values.unit} onChange={change} />
    </FieldFrame>
  );
};
