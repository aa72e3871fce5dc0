import {useState} from 'react';
import type {FC} from 'react';
import {Cover} from '../../components/Cover';
import {SaveBar} from '../../components/SaveBar';
import {
  useViewed,
  useViewfinder,
  ViewfinderProvider,
} from '../../components/viewfinder/context';
import {IconKey, KeyGroup} from '../../components/viewfinder/keys/Key';
import {Veil} from '../../components/viewfinder/stage/Veil';
import {ViewfinderPage} from '../../components/viewfinder/ViewfinderPage';
import {asSentence} from '../../core/errors';
import {choicesOf, differencesOf} from '../../core/model/adjustments';
import {capturedRendition, isSimulated} from '../../core/model/image';
import type {OpenedImage} from '../../core/workspace/adjust';
import {adjust} from '../../core/workspace/adjust';
import {Viewfinder} from '../../core/workspace/viewfinder';
import {useNavigator} from '../../helpers/navigation';
import {useStoreDispatch} from '../../store/hooks';
import {announce, reportProblem} from '../../store/notice';
import {changeRecords} from '../../store/workspaceActions';
import {strings} from './strings';

interface AdjustBarProps {
  opened: OpenedImage;
  isSaving: boolean;
  setIsSaving: (isSaving: boolean) => void;
}

const AdjustBar: FC<AdjustBarProps> = ({opened, isSaving, setIsSaving}) => {
  const {back} = useNavigator();
  const dispatch = useStoreDispatch();
  const viewfinder = useViewfinder();
  const {image} = opened;
  const isChanged = useViewed(
    ({choices}) => differencesOf(choices, image).length > 0,
  );

  // Runs even if nothing was changed, as saving draws a lost picture again.
  const save = async () => {
    setIsSaving(true);
    try {
      const {adjustedAt} = await dispatch(
        changeRecords(workspace =>
          adjust(workspace, opened, viewfinder.choices),
        ),
      );
      await back();
      if (isChanged) {
        dispatch(announce(adjustedAt ? strings.saved : strings.restored));
      }
    } catch (error) {
      dispatch(
        reportProblem(`${asSentence(error)} The image was not changed.`),
      );
    }
    setIsSaving(false);
  };

  return (
    <SaveBar
      title={strings.title(image.number)}
      isChanged={isChanged}
      isSaving={isSaving}
      onSave={save}
    />
  );
};

/** A stored frame under the live screen's own controls. */
export const AdjustPage: FC<{opened: OpenedImage}> = ({opened}) => {
  const [isSaving, setIsSaving] = useState(false);
  const {image, exposure, range, analyse} = opened;
  const captured = choicesOf(capturedRendition(image));
  const [viewfinder] = useState(() => {
    const created = new Viewfinder(analyse, range, choicesOf(image));
    created.show(exposure);
    return created;
  });

  return (
    <ViewfinderProvider value={viewfinder}>
      <ViewfinderPage
        topBar={
          <AdjustBar
            opened={opened}
            isSaving={isSaving}
            setIsSaving={setIsSaving}
          />
        }
        overlay={isSaving && <Veil text={strings.saving} />}
        isSimulated={isSimulated(image)}
        radiometryBase={{
          label: strings.capturedValues,
          radiometry: captured.radiometry,
          refusalOf: 'refusalOf' in exposure ? exposure.refusalOf : undefined,
        }}>
        <KeyGroup>
          <IconKey
            icon="rotate-right"
            caption={strings.turn}
            onPress={() => viewfinder.turn()}
          />
          <IconKey
            icon="restore"
            caption={strings.asCaptured}
            onPress={() => viewfinder.choose(captured)}
          />
        </KeyGroup>
      </ViewfinderPage>
      {isSaving && <Cover />}
    </ViewfinderProvider>
  );
};
