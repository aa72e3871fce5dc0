import {useRef} from 'react';
import type {FC} from 'react';
import {ChromeText} from '../../components/ChromeText';
import {FactList} from '../../components/FactList';
import {FormScroll} from '../../components/forms/FormScroll';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import {Page} from '../../components/Page';
import {strings as shared} from '../../components/strings';
import {TopBar} from '../../components/TopBar';
import {adjustmentsOf} from '../../core/model/adjustments';
import {
  adjustmentFacts,
  captureFacts,
  radiometryFacts,
} from '../../core/model/facts';
import type {ThermalImage} from '../../core/model/image';
import {capturedRendition} from '../../core/model/image';
import {useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';
import {DeleteImage} from './DeleteImage';
import type {NotesHandle} from './NotesAndTags';
import {NotesAndTags} from './NotesAndTags';
import {MeasuredPicture} from './MeasuredPicture';
import {strings} from './strings';

export const ImagePage: FC<{image: ThermalImage}> = ({image}) => {
  const {open} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  const notes = useRef<NotesHandle>(null);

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
          back={() => notes.current?.leave()}>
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
        <NotesAndTags ref={notes} image={image} />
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
    </Page>
  );
};
