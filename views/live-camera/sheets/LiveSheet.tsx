import type {FC} from 'react';
import type {Radiometry} from '../../../core/thermal/radiometry';
import {PaletteSheet} from './PaletteSheet';
import {RadiometrySheet} from './RadiometrySheet';
import {ScaleSheet} from './ScaleSheet';

const SHEETS = {
  palette: PaletteSheet,
  radiometry: RadiometrySheet,
  scale: ScaleSheet,
};

export type SheetName = keyof typeof SHEETS;

interface LiveSheetProps {
  name: SheetName;
  radiometry: Radiometry;
  onClose: () => void;
}

export const LiveSheet: FC<LiveSheetProps> = ({name, ...props}) => {
  const Chosen = SHEETS[name];
  return <Chosen {...props} />;
};
