import type {FC} from 'react';
import {PendingPage} from '../../components/PendingPage';
import {latestInspector, radiometryInForce} from '../../core/model/project';
import {blankProject} from '../../core/model/projectSchema';
import type {Screens} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {records} from '../../store/records';
import {selectPreferences} from '../../store/settings';
import {ProjectForm} from './ProjectForm';
import {strings} from './strings';

const NewProject: FC = () => {
  const {defaultRadiometry} = useStoreSelector(selectPreferences);
  // The Projects screen has already loaded both lists, so they are here at the first render.
  const active = records.useProjectsQuery('active').data ?? [];
  const archived = records.useProjectsQuery('archived').data ?? [];
  const fields = {
    ...blankProject(defaultRadiometry),
    inspectorName: latestInspector([...active, ...archived]),
  };
  const [create] = records.useCreateProjectMutation();
  return <ProjectForm title={strings.newTitle} fields={fields} save={create} />;
};

const StoredProject: FC<{id: string}> = ({id}) => {
  const query = records.useProjectQuery(id);
  const [update] = records.useUpdateProjectMutation();
  return query.data ? (
    <ProjectForm
      title={strings.editTitle}
      fields={{...query.data, defaultRadiometry: radiometryInForce(query.data)}}
      radiometryBase={{
        label: strings.useDefaults,
        radiometry: query.data.defaultRadiometry,
      }}
      save={fields => update({id, fields})}
    />
  ) : (
    <PendingPage query={query} />
  );
};

export const ProjectEditor: FC<Screens['ProjectEditor']> = ({projectId}) =>
  projectId ? <StoredProject id={projectId} /> : <NewProject />;
