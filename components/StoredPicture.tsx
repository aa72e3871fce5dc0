import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {CHROME} from '../helpers/theme';
import {useServices} from '../store/hooks';

interface StoredPictureProps {
  /** Null shows a placeholder. */
  path: string | null;
}

/** Fills its parent with a picture from the app's folder. */
export const StoredPicture: FC<StoredPictureProps> = ({path}) => {
  const {files} = useServices().host;
  // A null `uri` is a file that cannot be shown.
  const [found, setFound] = useState<{path: string; uri: string | null}>();

  useEffect(() => {
    let wanted = true;
    if (path) {
      void files
        .uriFor(path)
        .catch(() => null)
        .then(uri => wanted && setFound({path, uri}));
    }
    return () => {
      wanted = false;
    };
  }, [files, path]);

  const shown = found?.path === path ? found : undefined;
  return (
    <View style={styles.ground}>
      {shown?.uri ? (
        <Image
          source={{uri: shown.uri}}
          onError={() => setFound({...shown, uri: null})}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (shown || !path) && (
          <Icon
            source={path ? 'image-broken-variant' : 'image-outline'}
            size={28}
            color={CHROME.muted}
          />
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CHROME.raised,
  },
});
