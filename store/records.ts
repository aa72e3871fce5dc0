import {createApi} from '@reduxjs/toolkit/query/react';
import type {BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {isDatabaseFailure, messageOf} from '../core/errors';
import type {ProjectFields, ProjectStatus} from '../core/model/project';
import {restoreCaptured} from '../core/workspace/adjust';
import type {RescueContents} from '../core/workspace/rescue';
import {findAllFiles, findProjectFiles} from '../core/workspace/rescue';
import {search} from '../core/workspace/search';
import type {Workspace} from '../core/workspace/workspace';
import {reportProblem} from './notice';
import type {Services} from './services';
import type {SettingsState} from './settings';
import {selectEdition} from './settings';

type Job<Result> = (workspace: Workspace) => Promise<Result>;
type Call<Arg, Result> = (workspace: Workspace, arg: Arg) => Promise<Result>;

export interface RecordsError {
  message?: string;
  isDatabaseFailure?: boolean;
}

export const inWorkspace =
  <Result>(job: Job<Result>) =>
  async (
    _dispatch: unknown,
    getState: () => unknown,
    services: unknown,
  ): Promise<Result> => {
    const edition = selectEdition(getState() as {settings: SettingsState});
    return job(await (services as Services).workspace(edition));
  };

/** Runs a job on the workspace. A mutation that fails also raises a toast. */
const baseQuery: BaseQueryFn<Job<unknown>, unknown, RecordsError> = async (
  job,
  {dispatch, type},
) => {
  try {
    return {data: (await dispatch(inWorkspace(job))) ?? null};
  } catch (error) {
    const message = messageOf(error);
    if (type === 'mutation') {
      dispatch(reportProblem(message));
    }
    return {error: {message, isDatabaseFailure: isDatabaseFailure(error)}};
  }
};

/** What is stored, as the screens see it. A change refreshes every list. */
export const records = createApi({
  reducerPath: 'records',
  baseQuery,
  tagTypes: ['stored'],
  keepUnusedDataFor: 0,
  endpoints: build => {
    const read = <Arg, Result>(call: Call<Arg, Result>) =>
      build.query<Result, Arg>({
        query: arg => workspace => call(workspace, arg),
        providesTags: ['stored'],
      });
    const write = <Arg, Result>(call: Call<Arg, Result>) =>
      build.mutation<Result, Arg>({
        query: arg => workspace => call(workspace, arg),
        invalidatesTags: ['stored'],
      });
    return {
      projects: read(({projects}, status: ProjectStatus) =>
        projects.list(status),
      ),
      project: read(({projects}, id: string) => projects.get(id)),
      images: read(({images}, projectId: string) =>
        images.ofProject(projectId),
      ),
      image: read(({images}, id: string) => images.get(id)),
      zips: read(({zips}, projectId: string) => zips.list(projectId)),
      search: read(search),
      projectFiles: read(findProjectFiles),
      // Bypasses the workspace, whose database may not open.
      allFiles: build.query<RescueContents, void>({
        queryFn: (_, {extra}) =>
          findAllFiles((extra as Services).host).then(data => ({data})),
      }),
      // Only a lost database leaves images in no project, so no write refreshes this count.
      strandedImages: build.query<number, void>({
        query: () => workspace => workspace.housekeeper.countStrandedImages(),
      }),

      createProject: write(({projects}, fields: ProjectFields) =>
        projects.create(fields),
      ),
      updateProject: write(
        ({projects}, {id, fields}: {id: string; fields: ProjectFields}) =>
          projects.update(id, fields),
      ),
      setProjectStatus: write(
        ({projects}, {id, status}: {id: string; status: ProjectStatus}) =>
          projects.setStatus(id, status),
      ),
      deleteProject: write(({projects}, id: string) => projects.remove(id)),
      restoreCaptured: write(restoreCaptured),
      deleteImage: write(({images}, id: string) => images.remove(id)),
      deleteZip: write(({zips}, id: string) => zips.remove(id)),
    };
  },
});
