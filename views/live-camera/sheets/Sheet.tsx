import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {FC, ReactNode} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Action} from '../../../components/Action';
import {Cover} from '../../../components/Cover';
import {useBackGuard} from '../../../helpers/navigation';
import {useShieldedLayer} from '../../../helpers/tapShield';
import {
  CHROME_TEXT_SCALE,
  FONTS,
  GUTTER,
  RADIUS,
  useRoles,
} from '../../../helpers/theme';
import {strings} from '../strings';

/** The most of the screen that a sheet takes, so that the readings stay in view. */
const HEIGHT_SHARE = 0.6;

interface SheetProps {
  title: string;
  /** Done, a tap outside, or the system's Back. It may refuse to close. */
  onDone: () => void;
  /** Puts back what the sheet changed, and closes it. */
  onCancel?: () => void;
  /** The sheet was dragged away. */
  onClose: () => void;
  children: ReactNode;
}

export const Sheet: FC<SheetProps> = ({
  title,
  onDone,
  onCancel,
  onClose,
  children,
}) => {
  const {background, muted} = useRoles();
  const {top, bottom} = useSafeAreaInsets();
  // On Android the frame shrinks when the keyboard opens, and the window does not.
  const maxHeight = Math.min(
    useWindowDimensions().height * HEIGHT_SHARE,
    useSafeAreaFrame().height - top,
  );
  const done = () => {
    Keyboard.dismiss();
    onDone();
  };
  useBackGuard(true, done);
  useShieldedLayer();

  return (
    <>
      <Cover onPress={done} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        // The navigation library already makes room for the keyboard on Android.
        android_keyboardInputMode="adjustResize"
        topInset={top}
        maxDynamicContentSize={maxHeight}
        backgroundStyle={[styles.ground, {backgroundColor: background}]}
        handleIndicatorStyle={{backgroundColor: muted}}
        onClose={onClose}>
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}>
          <View style={{backgroundColor: background}}>
            <View style={styles.header}>
              <Text
                role="heading"
                maxFontSizeMultiplier={CHROME_TEXT_SCALE}
                style={styles.title}>
                {title}
              </Text>
              {onCancel && (
                <Action
                  kind="text"
                  label={strings.cancel}
                  maxFontSizeMultiplier={CHROME_TEXT_SCALE}
                  onPress={onCancel}
                />
              )}
              <Action
                kind="text"
                label={strings.done}
                maxFontSizeMultiplier={CHROME_TEXT_SCALE}
                onPress={done}
              />
            </View>
          </View>
          <View style={[styles.body, {paddingBottom: bottom + GUTTER}]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  ground: {borderRadius: RADIUS},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  title: {flex: 1, fontFamily: FONTS.bold, fontSize: 18},
  body: {paddingHorizontal: GUTTER, paddingTop: 4, gap: 12},
});
