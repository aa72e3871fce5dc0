import type {FC} from 'react';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {useViewed, useViewfinder} from '../../components/viewfinder/context';
import {raiseShield} from '../../helpers/tapShield';
import {CHROME} from '../../helpers/theme';
import {captureImage} from '../../store/cameraActions';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectLive} from '../../store/live';
import {strings} from './strings';

const SIDE = 64;

export const Shutter: FC<{projectId: string; full: boolean}> = ({
  projectId,
  full,
}) => {
  const dispatch = useStoreDispatch();
  const viewfinder = useViewfinder();
  const {saving} = useStoreSelector(selectLive);
  const live = useViewed(({readings}) => readings !== null);
  const disabled = full || saving || !live;
  const colour = disabled ? CHROME.disabled : CHROME.text;
  return (
    <Pressable
      role="button"
      aria-label={strings.shutter}
      disabled={disabled}
      hitSlop={8}
      onPress={() => {
        // A fast phone has saved the image before the second half of a double tap.
        raiseShield();
        void dispatch(captureImage(projectId, viewfinder.choices));
      }}
      style={({pressed}) => [
        styles.ring,
        {borderColor: colour},
        pressed && styles.pressed,
      ]}>
      <View style={[styles.disc, {backgroundColor: colour}]}>
        {saving && <ActivityIndicator color={CHROME.text} />}
      </View>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIDE,
    height: SIDE,
    borderRadius: SIDE / 2,
    borderWidth: 3,
    padding: 4,
  },
  pressed: {padding: 8},
  disc: {
    flex: 1,
    borderRadius: SIDE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
