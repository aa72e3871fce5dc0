import type {FC} from 'react';
import {FlatList} from 'react-native';
import {FormScroll} from '../../components/forms/FormScroll';
import {Loaded} from '../../components/Loaded';
import {Message} from '../../components/Message';
import type {ProjectSummary} from '../../core/model/project';
import {records} from '../../store/records';
import {ImageTile} from './ImageTile';
import {strings} from './strings';
import {ProjectFacts, ProjectHeadline} from './Summary';
import {UnreadableImageRow} from './UnreadableImageRow';

/** The thumbnails, with the project's fields around them in one scroll. */
export const ImageGrid: FC<{project: ProjectSummary}> = ({project}) => (
  <Loaded query={records.useImagesQuery(project.id)}>
    {({images, unreadable}) => (
      <FlatList
        data={images}
        numColumns={2}
        renderScrollComponent={props => <FormScroll {...props} />}
        // Android would detach the conclusion, and end the typing, as the keyboard covers it.
        removeClippedSubviews={false}
        keyExtractor={({id}) => id}
        renderItem={({item, index}) => (
          <ImageTile image={item} left={index % 2 === 0} />
        )}
        ListHeaderComponent={
          <>
            <ProjectHeadline project={project} />
            {unreadable.map(image => (
              <UnreadableImageRow
                key={image.id}
                projectId={project.id}
                image={image}
              />
            ))}
          </>
        }
        ListEmptyComponent={
          <Message
            icon="image-multiple-outline"
            title={strings.noImages}
            detail={strings.noImagesDetail}
          />
        }
        ListFooterComponent={<ProjectFacts project={project} />}
      />
    )}
  </Loaded>
);
