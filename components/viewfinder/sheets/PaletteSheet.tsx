import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';
import {PALETTE_NAMES, PALETTES} from '../../../core/thermal/palettes';
import {RADIUS, TOUCH, useRoles} from '../../../helpers/theme';
import {Gradient} from '../../thermal/Gradient';
import {useChoice, useViewfinder} from '../context';
import {strings} from '../strings';
import {Sheet} from './Sheet';

export const PaletteSheet: FC<{onClose: () => void}> = ({onClose}) => {
  const viewfinder = useViewfinder();
  const current = useChoice('palette');
  const {chosen} = useRoles();
  return (
    <Sheet title={strings.palette} onClose={onClose}>
      <View>
        {PALETTE_NAMES.map(palette => (
          <TouchableRipple
            key={palette}
            role="radio"
            aria-label={PALETTES[palette].label}
            aria-checked={palette === current}
            onPress={() => {
              viewfinder.choose({palette});
              onClose();
            }}>
            <View
              style={[
                styles.row,
                palette === current && {backgroundColor: chosen},
              ]}>
              <Text variant="titleMedium" style={styles.name}>
                {PALETTES[palette].label}
              </Text>
              <View style={styles.swatch}>
                <Gradient palette={palette} towards="right" />
              </View>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  name: {flex: 1},
  swatch: {flex: 1, height: 24},
});
