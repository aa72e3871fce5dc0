import type {FC} from 'react';
import {Row} from '../../components/Row';
import {Thumbnail} from '../../components/Thumbnail';
import {formatImageCount} from '../../core/model/edition';
import type {ProjectSummary} from '../../core/model/project';
import {describeProjectDamage} from '../../core/model/project';
import {formatMoment, joinParts} from '../../helpers/format';
import {useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectLimits} from '../../store/settings';
import {ProjectMenu} from './ProjectMenu';
import {strings} from './strings';

interface ProjectRowProps {
  project: ProjectSummary;
  today: number;
}

export const ProjectRow: FC<ProjectRowProps> = ({project, today}) => {
  const {open} = useNavigator();
  const limits = useStoreSelector(selectLimits);
  return (
    <Row
      title={project.name}
      lines={[
        project.unreadableFields.length > 0
          ? describeProjectDamage(project)
          : project.customerName,
        joinParts(
          formatImageCount(project.imageCount, limits),
          strings.changed(formatMoment(project.updatedAt, today)),
        ),
      ]}
      leading={<Thumbnail path={project.coverPath} side={72} />}
      trailing={<ProjectMenu project={project} />}
      onPress={() => open('ProjectDetail', {projectId: project.id})}
    />
  );
};
