import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from 'react-native-paper';
import {CHROME_TEXT_SCALE, RADIUS, TOUCH} from '../../helpers/theme';
import {strings} from './strings';

interface StepperProps {
  unit: 'month' | 'year';
  text: string;
  onStep: (step: -1 | 1) => void;
}

/** A month or a year, between arrows to the one before and the one after. */
export const Stepper: FC<StepperProps> = ({unit, text, onStep}) => (
  <View style={styles.stepper}>
    <IconButton
      icon="chevron-left"
      accessibilityLabel={strings.previous(unit)}
      onPress={() => onStep(-1)}
      style={styles.arrow}
    />
    <Text
      variant="titleMedium"
      maxFontSizeMultiplier={CHROME_TEXT_SCALE}
      style={styles.text}>
      {text}
    </Text>
    <IconButton
      icon="chevron-right"
      accessibilityLabel={strings.next(unit)}
      onPress={() => onStep(1)}
      style={styles.arrow}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  arrow: {width: TOUCH, height: TOUCH, borderRadius: RADIUS, margin: 0},
  text: {flex: 1, textAlign: 'center'},
});
