import type {FC} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** Takes every touch on its parent, unseen. */
export const Cover: FC<{onPress?: () => void}> = ({onPress}) => (
  <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={styles.cover} />
);

const styles = StyleSheet.create({
  // On Android a gesture passes through a view that has no colour.
  cover: {position: 'absolute', inset: 0, backgroundColor: '#00000001'},
});
