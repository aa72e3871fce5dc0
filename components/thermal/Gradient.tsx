import {memo, useId} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {PaletteName} from '../../core/thermal/palettes';
import {PALETTES} from '../../core/thermal/palettes';

interface GradientProps {
  palette: PaletteName;
  /** Where the hot end is. */
  towards: 'top' | 'right';
}

const PaletteGradient: FC<GradientProps> = ({palette, towards}) => {
  const id = `palette${useId().replace(/\W/g, '')}`;
  const {stops} = PALETTES[palette];
  const up = towards === 'top';
  return (
    // A viewBox, because a phone keeps a percentage at the size that it first drew.
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1={0} y1={up ? 1 : 0} x2={up ? 0 : 1} y2={0}>
          {stops.map((colour, index) => (
            <Stop
              key={colour}
              offset={index / (stops.length - 1)}
              stopColor={colour}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${id})`} />
    </Svg>
  );
};

/** Fills its parent with a palette. */
export const Gradient = memo(PaletteGradient);
