import type {FC} from 'react';
import {Icon} from 'react-native-paper';
import {Row} from '../../components/Row';
import {useNavigator} from '../../helpers/navigation';
import {useRoles} from '../../helpers/theme';
import {records} from '../../store/records';
import {strings} from './strings';

/** Shows only when image files were found that the database does not know. */
export const StrandedImages: FC = () => {
  const {open} = useNavigator();
  const {error} = useRoles();
  const {data: count} = records.useStrandedImagesQuery();
  return count ? (
    <Row
      title={strings.stranded(count)}
      lines={[strings.strandedDetail]}
      leading={<Icon source="alert-circle-outline" size={24} color={error} />}
      onPress={() => open('Rescue', {})}
    />
  ) : null;
};
