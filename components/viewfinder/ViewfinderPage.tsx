import {useState} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Page} from '../Page';
import {SimulatedBanner} from '../thermal/SimulatedBanner';
import {usePictureSize, useViewed} from './context';
import {KEY_GAP, KeyGroup} from './keys/Key';
import {PointKeys} from './keys/PointKeys';
import {RadiometryKey} from './keys/RadiometryKey';
import {FitKey, ModeKeys, PaletteKey, ScaleKeys} from './keys/styleKeys';
import {PaletteSheet} from './sheets/PaletteSheet';
import type {RadiometryBase} from '../forms/RadiometryFields';
import {RadiometrySheet} from './sheets/RadiometrySheet';
import {ScaleSheet} from './sheets/ScaleSheet';
import {Stage} from './stage/Stage';
import {StatusLine} from './StatusLine';

interface ViewfinderPageProps {
  topBar: ReactNode;
  isSimulated: boolean;
  /** The values that the radiometry sheet offers to go back to. */
  radiometryBase: RadiometryBase;
  /** Shown in the picture's place while there is none. */
  placeholder?: ReactNode;
  /** Shown over the picture. */
  overlay?: ReactNode;
  /** Shown above the keys. */
  notice?: ReactNode;
  /** The screen's own keys, after Radiometry and Fit. */
  children: ReactNode;
}

/** All that the live screen and Adjust have in common, inside a `ViewfinderProvider`. */
export const ViewfinderPage: FC<ViewfinderPageProps> = ({
  topBar,
  isSimulated,
  radiometryBase,
  placeholder,
  overlay,
  notice,
  children,
}) => {
  const hasPicture = useViewed(({source}) => source !== null);
  const [sheet, setSheet] = useState<'palette' | 'radiometry' | 'scale'>();
  const [size, setRoom] = usePictureSize();
  const close = () => setSheet(undefined);

  return (
    <>
      <Page
        black
        topBar={
          <View
            aria-disabled={Boolean(sheet)}
            style={sheet && styles.behindSheet}>
            {topBar}
          </View>
        }
        toast={<StatusLine />}
        footer={
          <View style={styles.keys}>
            {notice}
            <View style={styles.row}>
              <PointKeys size={size} />
            </View>
            <View style={styles.row}>
              <PaletteKey onPress={() => setSheet('palette')} />
              <ModeKeys />
              <ScaleKeys onEdit={() => setSheet('scale')} />
            </View>
            <View style={styles.row}>
              <KeyGroup>
                <RadiometryKey onPress={() => setSheet('radiometry')} />
                <FitKey />
              </KeyGroup>
              {children}
            </View>
          </View>
        }>
        {isSimulated && <SimulatedBanner />}
        {hasPicture ? (
          <Stage
            size={size}
            onRoom={setRoom}
            onEditScale={() => setSheet('scale')}>
            {overlay}
          </Stage>
        ) : (
          placeholder
        )}
      </Page>
      {sheet === 'palette' && <PaletteSheet onClose={close} />}
      {sheet === 'radiometry' && (
        <RadiometrySheet base={radiometryBase} onClose={close} />
      )}
      {sheet === 'scale' && <ScaleSheet onClose={close} />}
    </>
  );
};

const styles = StyleSheet.create({
  // A tap there only closes the sheet.
  behindSheet: {opacity: 0.3},
  keys: {paddingHorizontal: KEY_GAP, paddingBottom: 8, gap: KEY_GAP},
  row: {flexDirection: 'row', alignItems: 'center', gap: KEY_GAP},
});
