import type {FC} from 'react';
import {ScrollView} from 'react-native';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import type {Screens} from '../../helpers/navigation';
import {ExportStatus} from './ExportStatus';
import {StoredZips} from './StoredZips';
import {strings} from './strings';

export const Export: FC<Screens['Export']> = ({projectId}) => (
  <Page topBar={<TopBar title={strings.title} />}>
    <ScrollView>
      <ExportStatus projectId={projectId} />
      <StoredZips projectId={projectId} />
    </ScrollView>
  </Page>
);
