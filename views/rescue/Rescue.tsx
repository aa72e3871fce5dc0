import {useState} from 'react';
import type {FC} from 'react';
import {Loaded} from '../../components/Loaded';
import type {Query} from '../../components/Loaded';
import {Page} from '../../components/Page';
import {TopBar} from '../../components/TopBar';
import {isDatabaseFailure, messageOf} from '../../core/errors';
import type {RescueContents} from '../../core/workspace/rescue';
import {findAllFiles, findProjectFiles} from '../../core/workspace/rescue';
import type {Screens} from '../../helpers/navigation';
import {useOnOpen} from '../../helpers/useOnOpen';
import {useServices, useStoreDispatch} from '../../store/hooks';
import {inWorkspace} from '../../store/records';
import {RescueSteps} from './RescueSteps';
import {strings} from './strings';

const useContents = (projectId?: string): Query<RescueContents> => {
  const dispatch = useStoreDispatch();
  const {host} = useServices();
  const [found, setFound] = useState<Partial<Query<RescueContents>>>({});
  const refetch = () =>
    (projectId
      ? dispatch(inWorkspace(each => findProjectFiles(each, projectId)))
      : findAllFiles(host)
    ).then(
      data => setFound({data}),
      error =>
        setFound({
          error: {
            message: messageOf(error),
            isDatabaseFailure: isDatabaseFailure(error),
          },
        }),
    );
  useOnOpen(refetch);
  return {...found, refetch};
};

/** The files of one project, or of all without opening the database. */
export const Rescue: FC<Screens['Rescue']> = ({projectId}) => (
  <Page topBar={<TopBar title={strings.title} />}>
    <Loaded query={useContents(projectId)}>
      {contents => <RescueSteps contents={contents} isOfAll={!projectId} />}
    </Loaded>
  </Page>
);
