import type {FC} from 'react';
import {View} from 'react-native';
import {Row} from '../../components/Row';
import {excerpt} from '../../core/model/excerpt';
import {formatDay} from '../../core/model/facts';
import type {ProjectSummary} from '../../core/model/project';
import type {Word} from '../../core/model/text';
import {matchingFacts} from '../../core/workspace/search';
import {joinParts} from '../../helpers/format';
import {useNavigator} from '../../helpers/navigation';
import {useRoles} from '../../helpers/theme';
import {strings} from './strings';

interface ProjectResultProps {
  project: ProjectSummary;
  words: Word[];
}

export const ProjectResult: FC<ProjectResultProps> = ({project, words}) => {
  const {open} = useNavigator();
  const {id, name, status, customerName, siteName, inspectionDate} = project;
  const place = joinParts(customerName, siteName);
  const isDated = !project.unreadableFields.includes('inspectionDate');
  return (
    <View style={{backgroundColor: useRoles().raised}}>
      <Row
        uncut
        title={name}
        lines={[
          excerpt(place, words),
          joinParts(
            isDated ? formatDay(inspectionDate) : '',
            status === 'archived' ? strings.archived : '',
          ),
          ...matchingFacts(project, words, [name, place]).map(
            ({label, value}) => `${label}: ${excerpt(value, words)}`,
          ),
        ]}
        onPress={() => open('ProjectDetail', {projectId: id})}
      />
    </View>
  );
};
