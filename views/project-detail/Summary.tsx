import differenceWith from 'lodash-es/differenceWith';
import isEqual from 'lodash-es/isEqual';
import type {FC} from 'react';
import {FactList} from '../../components/FactList';
import {TextField} from '../../components/forms/TextField';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import {strings as shared} from '../../components/strings';
import {formatImageCount} from '../../core/model/edition';
import {projectFacts, radiometryFacts} from '../../core/model/facts';
import type {ProjectSummary} from '../../core/model/project';
import {
  describeProjectDamage,
  FIELD_GROUPS,
  FIELD_LABELS,
  radiometryInForce,
} from '../../core/model/project';
import {joinTags} from '../../core/model/tags';
import {joinParts} from '../../helpers/format';
import {useStoreSelector} from '../../store/hooks';
import {selectLimits, selectUnit} from '../../store/settings';
import {strings} from './strings';

interface SummaryProps {
  project: ProjectSummary;
}

export const ProjectHeadline: FC<SummaryProps> = ({project}) => {
  const count = formatImageCount(
    project.imageCount,
    useStoreSelector(selectLimits),
  );
  const unit = useStoreSelector(selectUnit);
  const setLive = differenceWith(
    radiometryFacts(radiometryInForce(project), unit),
    radiometryFacts(project.defaultRadiometry, unit),
    isEqual,
  );
  return (
    <Group>
      <Muted numberOfLines={2}>
        {joinParts(
          strings.images(count),
          project.customerName,
          project.siteName,
        )}
      </Muted>
      {setLive.length > 0 && <Muted>{strings.inForce(setLive)}</Muted>}
      {project.unreadableFields.length > 0 && (
        <Muted role="alert">{describeProjectDamage(project)}</Muted>
      )}
    </Group>
  );
};

export const ProjectFacts: FC<SummaryProps> = ({project}) => {
  const unit = useStoreSelector(selectUnit);
  return (
    <>
      <Group title={strings.report}>
        <TextField
          name="conclusion"
          label={FIELD_LABELS.conclusion}
          placeholder={strings.conclusionHint}
          paragraphs
        />
        <Muted>{shared.savedAsTyped}</Muted>
      </Group>
      <FactList
        title={strings.project}
        facts={[
          {label: strings.name, value: project.name},
          {label: strings.tags, value: joinTags(project.tags)},
        ].filter(({value}) => value)}
      />
      {FIELD_GROUPS.map(({title, fields}) => (
        <FactList
          key={title}
          title={title}
          facts={projectFacts(project, fields)}
        />
      ))}
      <FactList
        title={strings.radiometry}
        facts={radiometryFacts(project.defaultRadiometry, unit)}
      />
    </>
  );
};
