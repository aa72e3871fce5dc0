import {Children} from 'react';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER, useRoles} from '../helpers/theme';
import {Muted} from './Muted';

interface FooterProps {
  /** Why a button is disabled. */
  reason?: string | false;
  children: ReactNode;
}

/** A screen's buttons. They share a row, and wrap when the text is large. */
export const Footer: FC<FooterProps> = ({reason, children}) => (
  <View style={[styles.footer, {borderColor: useRoles().hairline}]}>
    {reason ? <Muted style={styles.reason}>{reason}</Muted> : null}
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: 1,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    gap: 8,
  },
  reason: {textAlign: 'center'},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  cell: {flexGrow: 1},
});
