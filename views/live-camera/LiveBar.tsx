import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {FC} from 'react';
import {ChromeText} from '../../components/ChromeText';
import {useWriteBehind} from '../../components/forms/useWriteBehind';
import {TopBar} from '../../components/TopBar';
import {useChoice} from '../../components/viewfinder/context';
import type {ProjectSummary} from '../../core/model/project';
import {useBackGuard, useNavigator} from '../../helpers/navigation';
import {useClock} from '../../helpers/useClock';
import {useStoreSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/settings';
import {LastImage} from './LastImage';
import {strings} from './strings';
import {useSession} from './useSession';

const NucState: FC = () => {
  const {autoNuc} = useStoreSelector(selectPreferences);
  const lastNucAt = useSession(({state}) => state.lastNuc.lastNucAt);
  const seconds = useClock(() =>
    lastNucAt ? Math.max(differenceInSeconds(Date.now(), lastNucAt), 0) : null,
  );
  return <ChromeText caption>{strings.nucState(autoNuc, seconds)}</ChromeText>;
};

/** The top bar. Its Back waits until the radiometry is stored, since the next screen reads it. */
export const LiveBar: FC<{project: ProjectSummary}> = ({project}) => {
  const {back} = useNavigator();
  const radiometry = useChoice('radiometry');
  const {isStored, flush} = useWriteBehind(radiometry, ({projects}, latest) =>
    projects.setLiveRadiometry(project.id, latest),
  );
  const leave = () => flush().then(back);
  useBackGuard(!isStored, leave);
  return (
    <TopBar title={project.name} subtitle={<NucState />} back={leave}>
      <LastImage project={project} />
    </TopBar>
  );
};
