import type {FC, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon, Text} from 'react-native-paper';
import {useRoles} from '../helpers/theme';
import {Muted} from './Muted';

interface MessageProps {
  /** An icon's name, or something to show in its place. */
  icon: ReactNode;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is missing, and says what to do about it. */
export const Message: FC<MessageProps> = ({icon, title, detail, children}) => {
  const {muted} = useRoles();
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {typeof icon === 'string' ? (
        <Icon source={icon} size={48} color={muted} />
      ) : (
        icon
      )}
      <Text
        variant="titleMedium"
        aria-live="polite"
        style={[styles.centred, styles.title]}>
        {title}
      </Text>
      {detail ? <Muted style={styles.centred}>{detail}</Muted> : null}
      {children && <View style={styles.next}>{children}</View>}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 12,
  },
  title: {fontSize: 18},
  next: {minWidth: '70%', maxWidth: '100%', paddingTop: 4, gap: 12},
  centred: {textAlign: 'center', maxWidth: '100%'},
});
