import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import type {FC} from 'react';
import {ChromeText} from '../../components/ChromeText';
import {TopBar} from '../../components/TopBar';
import type {ProjectSummary} from '../../core/model/project';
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

/** The top bar: the project, the state of calibration, and the way to the last image. */
export const LiveBar: FC<{project: ProjectSummary}> = ({project}) => (
  <TopBar title={project.name} subtitle={<NucState />}>
    <LastImage project={project} />
  </TopBar>
);
