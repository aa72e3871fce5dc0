import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CHROME, useRoles} from '../helpers/theme';
import {Toast} from './Toast';

interface PageProps {
  topBar: ReactNode;
  /** Stays under the thumb while the rest scrolls. Toasts appear above it. */
  footer?: ReactNode;
  /** Takes the place of the toast. */
  toast?: ReactNode;
  black?: boolean;
  children: ReactNode;
}

/** The frame of every screen, clear of the system's bars. */
export const Page: FC<PageProps> = ({
  topBar,
  footer,
  toast = <Toast />,
  black,
  children,
}) => {
  const {background} = useRoles();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const sides = {paddingLeft: left, paddingRight: right};
  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: black ? CHROME.ground : background,
          paddingBottom: bottom,
        },
      ]}>
      <View style={[styles.chrome, sides, {paddingTop: top}]}>{topBar}</View>
      <View style={[styles.fill, sides]}>
        <View style={styles.fill}>
          {children}
          {toast}
        </View>
        {footer}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  chrome: {backgroundColor: CHROME.ground},
});
