import {useState} from 'react';
import type {FC} from 'react';
import {ChromeText} from '../../components/ChromeText';
import {ConfirmDiscard} from '../../components/Confirm';
import {FactList} from '../../components/FactList';
import {FormScroll} from '../../components/forms/FormScroll';
import {TagsField} from '../../components/forms/TagsField';
import {TextField} from '../../components/forms/TextField';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import {Page} from '../../components/Page';
import {strings as shared} from '../../components/strings';
import {TopBar} from '../../components/TopBar';
import {
  adjustmentFacts,
  captureFacts,
  radiometryFacts,
} from '../../core/model/facts';
import type {ThermalImage} from '../../core/model/image';
import {capturedRendition} from '../../core/model/image';
import {useBackGuard, useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';
import {DeleteImage} from './DeleteImage';
import {MeasuredPicture} from './MeasuredPicture';
import {strings} from './strings';
import {useAutosave} from './useAutosave';

export const ImagePage: FC<{image: ThermalImage}> = ({image}) => {
  const {back, open} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  const {state, save} = useAutosave(image.id);
  const [asking, setAsking] = useState(false);
  const leave = async () => ((await save()) ? back() : setAsking(true));
  useBackGuard(state !== 'saved', leave);

  return (
    <Page
      topBar={
        <TopBar
          title={shared.imageTitle(image.number)}
          subtitle={
            image.adjustedAt && (
              <ChromeText caption>{strings.adjusted}</ChromeText>
            )
          }
          back={leave}>
          <DeleteImage image={image} />
        </TopBar>
      }>
      <FormScroll>
        <MeasuredPicture
          key={image.mode}
          image={image}
          unit={unit}
          onAdjust={() =>
            open('Adjust', {projectId: image.projectId, imageId: image.id})
          }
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
          <Muted>{strings[state]}</Muted>
        </Group>
        <FactList
          title={strings.radiometry}
          facts={[
            ...radiometryFacts(image, unit),
            ...adjustmentFacts(image, capturedRendition(image), unit),
          ]}
        />
        <FactList title={strings.details} facts={captureFacts(image, unit)} />
      </FormScroll>
      {asking && (
        <ConfirmDiscard onConfirm={back} onCancel={() => setAsking(false)} />
      )}
    </Page>
  );
};
