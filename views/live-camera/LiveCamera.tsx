import {useState} from 'react';
import type {FC} from 'react';
import {Page} from '../../components/Page';
import {PendingPage} from '../../components/PendingPage';
import {SimulatedBanner} from '../../components/thermal/SimulatedBanner';
import type {ProjectSummary} from '../../core/model/project';
import type {Screens} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectLive} from '../../store/live';
import {records} from '../../store/records';
import {CameraNotice} from './CameraNotice';
import {Controls} from './controls/Controls';
import {LiveBar} from './LiveBar';
import {Stage} from './picture/Stage';
import type {SheetName} from './sheets/LiveSheet';
import {LiveSheet} from './sheets/LiveSheet';
import {useLiveCamera} from './useLiveCamera';
import {useSession} from './useSession';

const Viewfinder: FC<{project: ProjectSummary}> = ({project}) => {
  const simulated = useStoreSelector(state => selectLive(state).simulated);
  const radiometry =
    useStoreSelector(state => selectLive(state).radiometry) ??
    project.defaultRadiometry;
  const hasPicture = useSession(({frame}) => frame !== null);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  useLiveCamera(radiometry);

  return (
    <>
      <Page
        black
        topBar={<LiveBar project={project} />}
        footer={
          <Controls
            project={project}
            radiometry={radiometry}
            onOpen={setSheet}
          />
        }>
        {simulated && <SimulatedBanner />}
        {hasPicture ? (
          <Stage onEditScale={() => setSheet('scale')} />
        ) : (
          <CameraNotice />
        )}
      </Page>
      {sheet && (
        <LiveSheet
          name={sheet}
          radiometry={radiometry}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
};

export const LiveCamera: FC<Screens['LiveCamera']> = ({projectId}) => {
  const query = records.useProjectQuery(projectId);
  return query.data ? (
    <Viewfinder project={query.data} />
  ) : (
    <PendingPage query={query} />
  );
};
