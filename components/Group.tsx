import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {FONTS, GUTTER} from '../helpers/theme';

interface GroupProps {
  title?: string;
  children?: ReactNode;
}

/** Fields or facts under a bold header. */
export const Group: FC<GroupProps> = ({title, children}) => (
  <View style={styles.group}>
    {title ? (
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
    ) : null}
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: {paddingHorizontal: GUTTER, paddingVertical: 14, gap: 12},
  title: {fontFamily: FONTS.bold, fontSize: 18},
});
