import {useState} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ChromeText} from '../../components/ChromeText';
import {PendingPage} from '../../components/PendingPage';
import {ViewfinderProvider} from '../../components/viewfinder/context';
import {KeyGroup} from '../../components/viewfinder/keys/Key';
import {ViewfinderPage} from '../../components/viewfinder/ViewfinderPage';
import {atImageLimit, imageLimitMessage} from '../../core/model/edition';
import type {ProjectSummary} from '../../core/model/project';
import type {Screens} from '../../helpers/navigation';
import {CHROME} from '../../helpers/theme';
import {useStoreSelector} from '../../store/hooks';
import {selectLive} from '../../store/live';
import {records} from '../../store/records';
import {selectLimits} from '../../store/settings';
import {GpsKey, NucKey} from './cameraKeys';
import {CameraNotice} from './CameraNotice';
import {LiveBar} from './LiveBar';
import {NotLive} from './NotLive';
import {Shutter} from './Shutter';
import {strings} from './strings';
import {useLiveCamera} from './useLiveCamera';
import {useLiveViewfinder} from './useLiveViewfinder';

const Live: FC<{project: ProjectSummary}> = ({project}) => {
  const simulated = useStoreSelector(state => selectLive(state).simulated);
  const limits = useStoreSelector(selectLimits);
  const viewfinder = useLiveViewfinder(project);
  const full = atImageLimit(project.imageCount, limits);
  useLiveCamera();

  return (
    <ViewfinderProvider value={viewfinder}>
      <ViewfinderPage
        topBar={<LiveBar project={project} />}
        isSimulated={simulated}
        radiometryBase={{
          label: strings.projectValues,
          radiometry: project.defaultRadiometry,
        }}
        placeholder={<CameraNotice />}
        overlay={<NotLive />}
        notice={
          full && (
            <ChromeText caption numberOfLines={2} style={styles.reason}>
              {imageLimitMessage(limits)}
            </ChromeText>
          )
        }>
        <Shutter projectId={project.id} full={full} />
        <KeyGroup>
          <NucKey />
          <GpsKey />
        </KeyGroup>
      </ViewfinderPage>
    </ViewfinderProvider>
  );
};

export const LiveCamera: FC<Screens['LiveCamera']> = ({projectId}) => {
  const query = records.useProjectQuery(projectId);
  // The radiometry is taken once, so not from an answer that is being renewed.
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && !query.isFetching) {
    setIsFresh(true);
  }
  return query.data && isFresh ? (
    <Live project={query.data} />
  ) : (
    <PendingPage query={query} />
  );
};

const styles = StyleSheet.create({
  reason: {color: CHROME.warning, textAlign: 'center'},
});
