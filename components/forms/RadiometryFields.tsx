import {useField} from 'formik';
import isEqual from 'lodash-es/isEqual';
import {useState} from 'react';
import type {FC} from 'react';
import {Text} from 'react-native-paper';
import {
  EMISSIVITY_PRESETS,
  isLowEmissivity,
} from '../../core/thermal/emissivity';
import type {Entry} from '../../core/thermal/quantity';
import {readEntry} from '../../core/thermal/quantity';
import type {Radiometry} from '../../core/thermal/radiometry';
import {
  RADIOMETRY_KEYS,
  RADIOMETRY_QUANTITIES,
} from '../../core/thermal/radiometry';
import type {Unit} from '../../core/thermal/units';
import {useRoles} from '../../helpers/theme';
import {Action} from '../Action';
import {strings} from '../strings';
import {Chips} from './Chips';
import {NumberField} from './NumberField';

const PRESETS = EMISSIVITY_PRESETS.map(([material, value]) => ({
  value,
  label: `${material} ${value.toFixed(2)}`,
}));

const EmissivityHelp: FC<{name: string; unit: Unit}> = ({name, unit}) => {
  const [{value}, , {setValue}] = useField<Entry>(name);
  const [choosing, setChoosing] = useState(false);
  const {warning} = useRoles();
  const emissivity = readEntry(RADIOMETRY_QUANTITIES.emissivity, value, unit);
  return (
    <>
      {emissivity !== undefined && isLowEmissivity(emissivity) && (
        <Text variant="bodyMedium" aria-live="polite" style={{color: warning}}>
          {strings.lowEmissivity}
        </Text>
      )}
      <Action
        icon={choosing ? 'chevron-up' : 'chevron-down'}
        label={strings.presets}
        onPress={() => setChoosing(!choosing)}
      />
      {choosing && (
        <Chips
          options={PRESETS}
          onChange={preset => {
            setChoosing(false);
            void setValue(preset);
          }}
        />
      )}
    </>
  );
};

export interface RadiometryBase {
  /** The name of the button that goes back to these values. */
  label: string;
  radiometry: Radiometry;
  /** Why other values cannot be used for this picture. Null if they can. */
  refusalOf?: (radiometry: Radiometry) => string | null;
}

interface RadiometryFieldsProps {
  /** Where the five values are in the form. */
  name: string;
  unit: Unit;
  base?: RadiometryBase;
}

export const RadiometryFields: FC<RadiometryFieldsProps> = ({
  name,
  unit,
  base,
}) => {
  const [{value}, , {setValue}] = useField<Radiometry>(name);
  const [emissivity, ...others] = RADIOMETRY_KEYS.map(key => (
    <NumberField
      key={key}
      name={`${name}.${key}`}
      quantity={RADIOMETRY_QUANTITIES[key]}
      unit={unit}
    />
  ));
  return (
    <>
      {emissivity}
      <EmissivityHelp name={`${name}.emissivity`} unit={unit} />
      {others}
      {base && (
        <Action
          icon="restore"
          label={base.label}
          disabled={isEqual(value, base.radiometry)}
          onPress={() => setValue(base.radiometry)}
        />
      )}
    </>
  );
};
