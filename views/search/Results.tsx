import type {FC} from 'react';
import {SectionList} from 'react-native';
import {Loaded} from '../../components/Loaded';
import {Message} from '../../components/Message';
import {queryWords} from '../../core/model/text';
import {records} from '../../store/records';
import {ImageResult} from './ImageResult';
import {ProjectResult} from './ProjectResult';
import {strings} from './strings';

/** Each matching project, with its matching images under it. */
export const Results: FC<{query: string}> = ({query}) => {
  const words = queryWords(query);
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
              <ProjectResult project={project} words={words} />
            )}
            renderItem={({item}) => <ImageResult image={item} words={words} />}
          />
        )
      }
    </Loaded>
  );
};
