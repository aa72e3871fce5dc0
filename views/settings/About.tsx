import type {FC} from 'react';
import {FactList} from '../../components/FactList';
import type {Unit} from '../../core/thermal/units';
import {formatTemperature} from '../../core/thermal/units';
import {useStoreSelector} from '../../store/hooks';
import {selectEdition, selectLimits} from '../../store/settings';
import {strings} from './strings';

export const About: FC<{unit: Unit}> = ({unit}) => {
  const edition = useStoreSelector(selectEdition);
  const {activeProjects, imagesPerProject, range} =
    useStoreSelector(selectLimits);
  return (
    <FactList
      title={strings.about}
      facts={[
        {label: strings.edition, value: strings.editions[edition]},
        {label: strings.activeProjects, value: strings.atMost(activeProjects)},
        {
          label: strings.imagesPerProject,
          value: strings.atMost(imagesPerProject),
        },
        {
          label: strings.range,
          value: `${formatTemperature(range.lowC, unit)} to ${formatTemperature(range.highC, unit)}`,
        },
        {label: strings.viewer, value: strings.fullEditionOnly},
        {label: strings.privacy, value: strings.privacyDetail},
      ]}
    />
  );
};
