import {useField} from 'formik';
import {useRef} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from 'react-native-paper';
import type {Entry, Quantity} from '../../core/thermal/quantity';
import {formatAmount, suffixOf} from '../../core/thermal/quantity';
import type {Unit} from '../../core/thermal/units';
import {flipSign, isSigned} from '../../core/thermal/units';
import {RADIUS, TOUCH} from '../../helpers/theme';
import {strings} from '../strings';
import {TextBox} from './TextBox';

interface NumberFieldProps {
  name: string;
  quantity: Quantity;
  unit: Unit;
}

export const NumberField: FC<NumberFieldProps> = ({name, quantity, unit}) => {
  const [{value}, , {setValue}] = useField<Entry>(name);
  const text =
    typeof value === 'number' ? formatAmount(quantity, value, unit) : value;
  const suffix = suffixOf(quantity, unit);
  // Typing replaces a field's whole text, which must not undo the ± before it.
  const minusPressed = useRef(false);
  const type = (typed: string) => {
    const keepsMinus = minusPressed.current && !isSigned(typed);
    minusPressed.current = false;
    void setValue(keepsMinus ? flipSign(typed) : typed);
  };
  const changeSign = () => {
    const flipped = flipSign(text);
    minusPressed.current = isSigned(flipped);
    void setValue(flipped);
  };
  return (
    <TextBox
      name={name}
      label={suffix ? `${quantity.label} (${suffix})` : quantity.label}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      value={text}
      onChangeText={type}
      beside={
        // The number pad of iOS has no minus.
        quantity.min < 0 && (
          <IconButton
            icon="plus-minus-variant"
            mode="contained"
            accessibilityLabel={strings.changeSign}
            onPress={changeSign}
            style={styles.sign}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  sign: {width: TOUCH, height: TOUCH, borderRadius: RADIUS, margin: 0},
});
