import type {FC} from 'react';
import {SectionList, View} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {Message} from '../../components/Message';
import {Row} from '../../components/Row';
import {strings as shared} from '../../components/strings';
import {Thumbnail} from '../../components/Thumbnail';
import {shownPath} from '../../core/model/image';
import {joinParts} from '../../helpers/format';
import {useNavigator} from '../../helpers/navigation';
import {useRoles} from '../../helpers/theme';
import {records} from '../../store/records';
import {strings} from './strings';

/** Each matching project, with its matching images under it. */
export const Results: FC<{query: string}> = ({query}) => {
  const {open} = useNavigator();
  const {raised} = useRoles();
  return (
    <Loaded query={records.useSearchQuery(query)}>
      {results =>
        results.length === 0 ? (
          <Message
            icon="magnify"
            title={strings.noneTitle}
            detail={strings.noneDetail}
          />
        ) : (
          <SectionList
            sections={results.map(({project, images}) => ({
              key: project.id,
              project,
              data: images,
            }))}
            keyExtractor={({id}) => id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            stickySectionHeadersEnabled={false}
            renderSectionHeader={({section: {project}}) => (
              <View style={{backgroundColor: raised}}>
                <Row
                  title={project.name}
                  lines={[
                    joinParts(
                      project.status === 'archived' ? strings.archived : '',
                      project.customerName,
                      project.siteName,
                    ),
                  ]}
                  onPress={() => open('ProjectDetail', {projectId: project.id})}
                />
              </View>
            )}
            renderItem={({item}) => (
              <Row
                title={shared.imageTitle(item.number)}
                lines={[item.notes, item.tags.join(', ')]}
                leading={<Thumbnail path={shownPath(item)} side={56} />}
                onPress={() =>
                  open('ImageDetail', {
                    projectId: item.projectId,
                    imageId: item.id,
                  })
                }
              />
            )}
          />
        )
      }
    </Loaded>
  );
};
