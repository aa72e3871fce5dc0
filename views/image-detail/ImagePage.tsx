import {useState} from 'react';
import type {FC} from 'react';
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
import {captureFacts, radiometryFacts} from '../../core/model/facts';
import type {NumberedImage} from '../../core/model/image';
import {useBackGuard, useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';
import {DeleteImage} from './DeleteImage';
import {MeasuredPicture} from './MeasuredPicture';
import {strings} from './strings';
import {useAutosave} from './useAutosave';

export const ImagePage: FC<{image: NumberedImage}> = ({image}) => {
  const {back} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  const {state, save} = useAutosave(image.id);
  const [asking, setAsking] = useState(false);
  const leave = async () => ((await save()) ? back() : setAsking(true));
  useBackGuard(state !== 'saved', leave);

  return (
    <Page
      topBar={
        <TopBar title={shared.imageTitle(image.number)} back={leave}>
          <DeleteImage id={image.id} />
        </TopBar>
      }>
      <FormScroll>
        <MeasuredPicture image={image} unit={unit} />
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
          facts={radiometryFacts(image, unit)}
        />
        <FactList title={strings.details} facts={captureFacts(image, unit)} />
      </FormScroll>
      {asking && (
        <ConfirmDiscard onConfirm={back} onCancel={() => setAsking(false)} />
      )}
    </Page>
  );
};
