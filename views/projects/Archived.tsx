import type {FC} from 'react';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import {ProjectList} from './ProjectList';
import {strings} from './strings';

export const Archived: FC = () => (
  <Page topBar={<TopBar title={strings.archivedTitle} />}>
    <ProjectList
      status="archived"
      empty={
        <Message
          icon="archive-outline"
          title={strings.noneArchived}
          detail={strings.noneArchivedDetail}
        />
      }
    />
  </Page>
);
