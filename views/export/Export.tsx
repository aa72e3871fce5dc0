import type {FC} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import type {ProjectSummary} from '../../core/model/project';
import type {Screens} from '../../helpers/navigation';
import {records} from '../../store/records';
import {ExportStatus} from './ExportStatus';
import {StoredZips} from './StoredZips';
import {strings} from './strings';
import {useExport} from './useExport';

const ProjectExport: FC<{project: ProjectSummary}> = ({project}) => {
  const [state, run] = useExport(project);
  const {data: zips = [], isFetching} = records.useZipsQuery(project.id);
  const isDeleted =
    'record' in state &&
    !isFetching &&
    zips.every(({id}) => id !== state.record.id);
  const minHeight = useWindowDimensions().height * 0.48;
  return (
    <ScrollView>
      <View style={{minHeight}}>
        <ExportStatus
          projectId={project.id}
          state={isDeleted ? {outcome: 'deleted'} : state}
          run={run}
        />
      </View>
      {/* The list waits for the new ZIP, so that no row moves under a finger. */}
      {state.outcome !== 'working' && <StoredZips zips={zips} />}
    </ScrollView>
  );
};

export const Export: FC<Screens['Export']> = ({projectId}) => (
  <Page topBar={<TopBar title={strings.title} />}>
    <Loaded query={records.useProjectQuery(projectId)}>
      {project => <ProjectExport project={project} />}
    </Loaded>
  </Page>
);
