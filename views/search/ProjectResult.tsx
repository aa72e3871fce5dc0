import type {FC} from 'react';
import {View} from 'react-native';
import {Row} from '../../components/Row';
import {excerpt} from '../../core/model/excerpt';
import type {Project} from '../../core/model/project';
import {matchingFacts} from '../../core/workspace/search';
import {joinParts} from '../../helpers/format';
import {useNavigator} from '../../helpers/navigation';
import {useRoles} from '../../helpers/theme';
import {strings} from './strings';

interface ProjectResultProps {
  project: Project;
  words: string[];
}

export const ProjectResult: FC<ProjectResultProps> = ({project, words}) => {
  const {open} = useNavigator();
  const {id, name, status, customerName, siteName} = project;
  const place = joinParts(customerName, siteName);
  return (
    <View style={{backgroundColor: useRoles().raised}}>
      <Row
        uncut
        title={name}
        lines={[
          joinParts(
            status === 'archived' ? strings.archived : '',
            excerpt(place, words),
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
