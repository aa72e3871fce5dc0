import type {FC} from 'react';
import {Loaded} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import type {Screens} from '../../helpers/navigation';
import {records} from '../../store/records';
import {ImageGrid} from './ImageGrid';
import {ProjectActions} from './ProjectActions';
import {useProjectVisit} from './useProjectVisit';

export const ProjectDetail: FC<Screens['ProjectDetail']> = ({projectId}) => {
  useProjectVisit();
  const query = records.useProjectQuery(projectId);
  return (
    <Page
      topBar={<TopBar title={query.data?.name ?? ''} />}
      footer={query.data && <ProjectActions project={query.data} />}>
      <Loaded query={query}>
        {project => <ImageGrid project={project} />}
      </Loaded>
    </Page>
  );
};
