import {skipToken} from '@reduxjs/toolkit/query';
import type {FC} from 'react';
import {Loaded} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import type {Screens} from '../../helpers/navigation';
import {records} from '../../store/records';
import {RescueSteps} from './RescueSteps';
import {strings} from './strings';

/** The files of one project, or of all without opening the database. */
export const Rescue: FC<Screens['Rescue']> = ({projectId}) => {
  const ofProject = records.useProjectFilesQuery(projectId ?? skipToken);
  const ofAll = records.useAllFilesQuery(projectId ? skipToken : undefined);
  return (
    <Page topBar={<TopBar title={strings.title} />}>
      <Loaded query={projectId ? ofProject : ofAll}>
        {contents => <RescueSteps contents={contents} isOfAll={!projectId} />}
      </Loaded>
    </Page>
  );
};
