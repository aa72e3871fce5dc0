import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {ChromeText} from '../../components/ChromeText';
import {Thumbnail} from '../../components/Thumbnail';
import {TopBar} from '../../components/TopBar';
import {formatImageCount} from '../../core/model/edition';
import type {ProjectSummary} from '../../core/model/project';
import {useNavigator} from '../../helpers/navigation';
import {CHROME, TOUCH} from '../../helpers/theme';
import {useTick} from '../../helpers/useTick';
import {useStoreSelector} from '../../store/hooks';
import {records} from '../../store/records';
import {selectLimits, selectPreferences} from '../../store/settings';
import {strings} from './strings';
import {useSession} from './useSession';

const NucState: FC = () => {
  const {autoNuc} = useStoreSelector(selectPreferences);
  const lastNucAt = useSession(({state}) => state.camera.lastNucAt);
  const now = useTick();
  const seconds = lastNucAt
    ? Math.max(Math.floor((now - Date.parse(lastNucAt)) / 1000), 0)
    : null;
  return <ChromeText caption>{strings.nucState(autoNuc, seconds)}</ChromeText>;
};

/** The top bar: the project, the state of calibration, and the way to the last image. */
export const LiveBar: FC<{project: ProjectSummary}> = ({project}) => {
  const {open} = useNavigator();
  const count = formatImageCount(
    project.imageCount,
    useStoreSelector(selectLimits),
  );
  const last = records.useImagesQuery(project.id).data?.at(-1);
  return (
    <TopBar title={project.name} subtitle={<NucState />}>
      <TouchableRipple
        role="button"
        aria-label={`${strings.lastImage}, ${count}`}
        disabled={!last}
        rippleColor={CHROME.pressed}
        onPress={() =>
          last && open('ImageDetail', {projectId: project.id, imageId: last.id})
        }>
        <View style={styles.last}>
          <ChromeText>{count}</ChromeText>
          <Thumbnail path={project.coverPath} side={40} />
        </View>
      </TouchableRipple>
    </TopBar>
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
