import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useRef} from 'react';
import type {FC, ReactNode} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useBackGuard} from '../../../helpers/navigation';
import {useShieldedLayer} from '../../../helpers/tapShield';
import {
  CHROME_TEXT_SCALE,
  FONTS,
  GUTTER,
  RADIUS,
  useRoles,
} from '../../../helpers/theme';
import {Action} from '../../Action';
import {Cover} from '../../Cover';
import {strings} from '../strings';

/** The most of the screen that a sheet takes, so that the readings stay in view. */
const HEIGHT_FRACTION = 0.6;

export interface SheetActions {
  /** Asked before the sheet closes in any way but Cancel. False keeps it open. */
  confirm?: () => Promise<boolean>;
  /** Puts back what the sheet changed. */
  cancel?: () => void;
}

interface SheetProps extends SheetActions {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Done, a tap outside, a swipe down and the system's Back all do the same. */
export const Sheet: FC<SheetProps> = ({
  title,
  confirm,
  cancel,
  onClose,
  children,
}) => {
  const sheet = useRef<BottomSheet>(null);
  const {background, muted} = useRoles();
  const {top, bottom} = useSafeAreaInsets();
  // On Android the frame shrinks when the keyboard opens, and the window does not.
  const maxHeight = Math.min(
    useWindowDimensions().height * HEIGHT_FRACTION,
    useSafeAreaFrame().height - top,
  );
  const done = async () => {
    Keyboard.dismiss();
    if (!confirm || (await confirm())) {
      onClose();
    } else {
      sheet.current?.expand();
    }
  };
  useBackGuard(true, done, 'overlay');
  useShieldedLayer();

  return (
    <>
      <Cover onPress={done} />
      <BottomSheet
        ref={sheet}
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
        onClose={done}>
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
              {cancel && (
                <Action
                  kind="text"
                  label={strings.cancel}
                  maxFontSizeMultiplier={CHROME_TEXT_SCALE}
                  onPress={() => {
                    cancel();
                    onClose();
                  }}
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
