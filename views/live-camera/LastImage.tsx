import {useEffect, useEffectEvent, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {ChromeText} from '../../components/ChromeText';
import {Thumbnail} from '../../components/Thumbnail';
import {formatImageCount} from '../../core/model/edition';
import type {ProjectSummary} from '../../core/model/project';
import {useNavigator} from '../../helpers/navigation';
import {CHROME, TOUCH} from '../../helpers/theme';
import {useStoreSelector} from '../../store/hooks';
import {selectLive} from '../../store/live';
import {records} from '../../store/records';
import {selectLimits} from '../../store/settings';
import {strings} from './strings';

/** The count, and the way to the newest image: during a capture, the one being saved. */
export const LastImage: FC<{project: ProjectSummary}> = ({project}) => {
  const {open} = useNavigator();
  const count = formatImageCount(
    project.imageCount,
    useStoreSelector(selectLimits),
  );
  const {saving, savedId} = useStoreSelector(selectLive);
  const lastId = records.useImagesQuery(project.id).data?.images.at(-1)?.id;
  const [isAwaited, setIsAwaited] = useState(false);
  const show = (imageId?: string | null) =>
    imageId && open('ImageDetail', {imageId});

  const showSaved = useEffectEvent(() => show(savedId));
  useEffect(() => {
    if (isAwaited && !saving) {
      setIsAwaited(false);
      void showSaved();
    }
  }, [isAwaited, saving]);

  return (
    <TouchableRipple
      role="button"
      aria-label={`${strings.lastImage}, ${count}`}
      disabled={!lastId && !saving}
      rippleColor={CHROME.pressed}
      onPress={() => (saving ? setIsAwaited(true) : show(lastId))}>
      <View style={styles.last}>
        <ChromeText>{count}</ChromeText>
        <Thumbnail path={project.coverPath} side={40} />
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  last: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH,
    paddingHorizontal: 4,
    gap: 8,
  },
});
