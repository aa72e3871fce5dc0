import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';
import {CHROME} from '../helpers/theme';
import {useServices} from '../store/hooks';
import {ChromeText} from './ChromeText';

const LOST = 'Picture lost';

interface StoredPictureProps {
  /** Null shows a placeholder. */
  path: string | null;
  /** Shown after "Picture lost", if the file cannot be read. */
  advice?: string;
}

/** Fills its parent with a picture from the app's folder. */
export const StoredPicture: FC<StoredPictureProps> = ({path, advice}) => {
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
      {shown?.uri && (
        <Image
          source={{uri: shown.uri}}
          onError={() => setFound({...shown, uri: null})}
          fadeDuration={0}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {shown?.uri === null && (
        <ChromeText
          caption
          numberOfLines={3}
          style={[styles.lost, advice !== undefined && styles.advice]}>
          {advice ? `${LOST}. ${advice}` : LOST}
        </ChromeText>
      )}
      {!path && <Icon source="image-outline" size={28} color={CHROME.muted} />}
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
  // Above the middle, where a marker usually lies.
  lost: {textAlign: 'center', marginBottom: '35%'},
  advice: {paddingHorizontal: 16, marginBottom: '70%'},
});
