import {useField} from 'formik';
import type {FC} from 'react';
import type {Entry, Quantity} from '../../core/thermal/quantity';
import {formatAmount, suffixOf} from '../../core/thermal/quantity';
import type {Unit} from '../../core/thermal/units';
import {SIGNED_KEYBOARD} from './signedKeyboard';
import {TextBox} from './TextBox';

interface NumberFieldProps {
  name: string;
  quantity: Quantity;
  unit: Unit;
}

export const NumberField: FC<NumberFieldProps> = ({name, quantity, unit}) => {
  const [{value}, {initialValue = value}, {setValue}] = useField<Entry>(name);
  const show = (entry: Entry) =>
    typeof entry === 'number' ? formatAmount(quantity, entry, unit) : entry;
  const suffix = suffixOf(quantity, unit);
  return (
    <TextBox
      name={name}
      label={suffix ? `${quantity.label} (${suffix})` : quantity.label}
      keyboardType={quantity.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      value={show(value)}
      // What is shown is rounded, so typing it again must not replace what is stored.
      onChangeText={typed =>
        setValue(typed === show(initialValue) ? initialValue : typed)
      }
    />
  );
};
