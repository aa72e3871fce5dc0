import {useContext} from 'react';
import type {FC} from 'react';
import {Action} from '../../components/Action';
import {Footer} from '../../components/Footer';
import {OnceStored} from '../../components/forms/AutosavePage';
import {atImageLimit, imageLimitMessage} from '../../core/model/edition';
import type {ProjectSummary} from '../../core/model/project';
import {ARCHIVED_MESSAGE} from '../../core/model/project';
import {useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectLimits} from '../../store/settings';
import {useArchiving} from '../projects/useArchiving';
import {strings} from './strings';

export const ProjectActions: FC<{project: ProjectSummary}> = ({project}) => {
  const {open} = useNavigator();
  const limits = useStoreSelector(selectLimits);
  const props = {projectId: project.id};
  const onceStored = useContext(OnceStored);
  const openExport = () =>
    onceStored(() => open('Export', props), strings.exportUnsaved);
  const archiving = useArchiving(project);
  const archived = project.status === 'archived';
  const blocked = archived
    ? ARCHIVED_MESSAGE
    : atImageLimit(project.imageCount, limits) && imageLimitMessage(limits);

  return (
    <Footer reason={blocked}>
      <Action
        label={strings.edit}
        onPress={() => open('ProjectEditor', props)}
      />
      <Action label={strings.export} onPress={openExport} />
      <Action
        kind="contained"
        icon="camera"
        label={strings.capture}
        disabled={Boolean(blocked)}
        onPress={() => open('LiveCamera', props)}
      />
      {archived && (
        <Action
          kind="contained"
          icon="archive-arrow-up-outline"
          label={archiving.label}
          onPress={archiving.toggle}
        />
      )}
    </Footer>
  );
};
