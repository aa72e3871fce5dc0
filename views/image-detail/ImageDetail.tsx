import type {FC} from 'react';
import {ChromeText} from '../../components/ChromeText';
import {FactList} from '../../components/FactList';
import {AutosavePage} from '../../components/forms/AutosavePage';
import {FormScroll} from '../../components/forms/FormScroll';
import {TagsField} from '../../components/forms/TagsField';
import {TextField} from '../../components/forms/TextField';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import {PendingPage} from '../../components/PendingPage';
import {strings as shared} from '../../components/strings';
import {adjustmentsOf} from '../../core/model/adjustments';
import {annotationSchema} from '../../core/model/annotationSchema';
import {
  adjustmentFacts,
  captureFacts,
  radiometryFacts,
} from '../../core/model/facts';
import {capturedRendition} from '../../core/model/image';
import type {Screens} from '../../helpers/navigation';
import {useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {records} from '../../store/records';
import {selectUnit} from '../../store/settings';
import {DeleteImage} from './DeleteImage';
import {MeasuredPicture} from './MeasuredPicture';
import {strings} from './strings';

export const ImageDetail: FC<Screens['ImageDetail']> = ({imageId}) => {
  const {open} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  // Not from the project's list, which may not have the last note yet.
  const query = records.useImageQuery(imageId);
  const image = query.data;
  if (!image) {
    return <PendingPage query={query} />;
  }

  return (
    <AutosavePage
      stored={{notes: image.notes, tags: image.tags}}
      schema={annotationSchema}
      write={({images}, edits) => images.annotate(imageId, edits)}
      bar={{
        title: shared.imageTitle(image.number),
        subtitle: image.adjustedAt && (
          <ChromeText caption>{strings.adjusted}</ChromeText>
        ),
        children: <DeleteImage image={image} />,
      }}>
      <FormScroll>
        <MeasuredPicture
          key={image.mode}
          image={image}
          unit={unit}
          onAdjust={() => open('Adjust', {imageId: image.id})}
        />
        {Object.values(image.approximate).includes(true) && (
          <Group>
            <Muted>{strings.approximate}</Muted>
          </Group>
        )}
        <Group title={strings.notesSection}>
          <TextField
            name="notes"
            label={strings.notes}
            placeholder={strings.notesHint}
            paragraphs
          />
          <TagsField />
          <Muted>{shared.savedAsTyped}</Muted>
        </Group>
        <FactList
          title={strings.radiometry}
          facts={radiometryFacts(image, unit)}
        />
        <FactList
          title={strings.adjustment}
          facts={adjustmentFacts(
            image,
            capturedRendition(image),
            unit,
            adjustmentsOf(image),
          )}
        />
        <FactList title={strings.details} facts={captureFacts(image, unit)} />
      </FormScroll>
    </AutosavePage>
  );
};
