import {createApi} from '@reduxjs/toolkit/query/react';
import type {BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {messageOf} from '../core/errors';
import type {Annotation} from '../core/model/image';
import type {ProjectFields, ProjectStatus} from '../core/model/project';
import type {Workspace} from '../core/workspace/workspace';
import {warned} from './notice';
import type {Services} from './services';
import type {SettingsState} from './settings';
import {selectEdition} from './settings';

type Call<Arg, Result> = (workspace: Workspace, arg: Arg) => Promise<Result>;

/** Runs a call on the workspace. A change that fails is always shown. */
const baseQuery: BaseQueryFn<
  (workspace: Workspace) => Promise<unknown>,
  unknown,
  {message: string}
> = async (call, {extra, getState, dispatch, type}) => {
  try {
    const edition = selectEdition(getState() as {settings: SettingsState});
    const workspace = await (extra as Services).workspace(edition);
    return {data: (await call(workspace)) ?? null};
  } catch (error) {
    if (type === 'mutation') {
      dispatch(warned(messageOf(error)));
    }
    return {error: {message: messageOf(error)}};
  }
};

/** What is stored, as the screens see it. Any change refreshes every list. */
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
      projects: read((w, status: ProjectStatus) => w.listProjects(status)),
      project: read((w, id: string) => w.getProject(id)),
      projectContents: read((w, id: string) => w.getProjectContents(id)),
      images: read((w, projectId: string) => w.listImages(projectId)),
      imageExported: read((w, id: string) => w.isImageExported(id)),
      exports: read((w, projectId: string) => w.listExports(projectId)),
      search: read((w, query: string) => w.search(query)),

      createProject: write((w, fields: ProjectFields) =>
        w.createProject(fields),
      ),
      updateProject: write((w, a: {id: string; fields: ProjectFields}) =>
        w.updateProject(a.id, a.fields),
      ),
      setProjectStatus: write((w, a: {id: string; status: ProjectStatus}) =>
        w.setProjectStatus(a.id, a.status),
      ),
      deleteProject: write((w, id: string) => w.deleteProject(id)),
      annotateImage: write((w, a: {id: string; annotation: Annotation}) =>
        w.annotateImage(a.id, a.annotation),
      ),
      deleteImage: write((w, id: string) => w.deleteImage(id)),
      deleteExport: write((w, id: string) => w.deleteExport(id)),
    };
  },
});

export const recordsChanged = records.util.invalidateTags(['stored']);
