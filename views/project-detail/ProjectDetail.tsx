import type {FC} from 'react';
import {AutosavePage} from '../../components/forms/AutosavePage';
import {PendingPage} from '../../components/PendingPage';
import {conclusionSchema} from '../../core/model/projectSchema';
import type {Screens} from '../../helpers/navigation';
import {records} from '../../store/records';
import {ImageGrid} from './ImageGrid';
import {ProjectActions} from './ProjectActions';
import {useProjectVisit} from './useProjectVisit';

export const ProjectDetail: FC<Screens['ProjectDetail']> = ({projectId}) => {
  useProjectVisit();
  const query = records.useProjectQuery(projectId);
  const project = query.data;
  return project ? (
    <AutosavePage
      stored={{conclusion: project.conclusion}}
      schema={conclusionSchema}
      write={({projects}, {conclusion}) =>
        projects.setConclusion(projectId, conclusion!)
      }
      bar={{title: project.name}}
      footer={<ProjectActions project={project} />}>
      <ImageGrid project={project} />
    </AutosavePage>
  ) : (
    <PendingPage query={query} />
  );
};
