import {useFormikContext} from 'formik';
import mapValues from 'lodash-es/mapValues';
import type {FC} from 'react';
import {Chips} from '../../components/forms/Chips';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {Muted} from '../../components/Muted';
import type {Preferences} from '../../core/model/preferences';
import {inStoredUnit} from '../../core/thermal/quantity';
import type {Radiometry} from '../../core/thermal/radiometry';
import {RADIOMETRY_QUANTITIES} from '../../core/thermal/radiometry';
import type {Unit} from '../../core/thermal/units';
import {UNITS, unitSign} from '../../core/thermal/units';
import {strings} from './strings';

const OPTIONS = UNITS.map(value => ({value, label: unitSign(value)}));

export const UnitField: FC = () => {
  const {values, setValues} = useFormikContext<Preferences>();

  // What was typed in the old unit is converted, not read anew in the new one.
  const change = async (unit: Unit) => {
    const entries = mapValues(RADIOMETRY_QUANTITIES, (quantity, key) =>
      inStoredUnit(
        quantity,
        values.defaultRadiometry[key as keyof Radiometry],
        values.unit,
      ),
    );
    await setValues({
      ...values,
      unit,
      defaultRadiometry: entries as Radiometry,
    });
  };

  return (
    <FieldFrame label={strings.unit}>
      <Chips options={OPTIONS} value={values.unit} onChange={change} />
      <Muted>{strings.unitHint}</Muted>
    </FieldFrame>
  );
};
