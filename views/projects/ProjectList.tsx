import {startOfToday} from 'date-fns/startOfToday';
import type {FC, ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Loaded} from '../../components/Loaded';
import type {ProjectStatus} from '../../core/model/project';
import {useClock} from '../../helpers/useClock';
import {records} from '../../store/records';
import {ProjectRow} from './ProjectRow';

interface ProjectListProps {
  status: ProjectStatus;
  empty: ReactElement;
  header?: ReactElement;
}

export const ProjectList: FC<ProjectListProps> = ({status, empty, header}) => {
  const today = useClock(() => startOfToday().getTime());
  return (
    <Loaded query={records.useProjectsQuery(status)}>
      {projects => (
        <FlatList
          data={projects}
          keyExtractor={({id}) => id}
          renderItem={({item}) => <ProjectRow project={item} today={today} />}
          ListEmptyComponent={empty}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
        />
      )}
    </Loaded>
  );
};

const styles = StyleSheet.create({content: {flexGrow: 1}});
