import {Housekeeper} from '../storage/housekeeper';
import {openRepository} from '../storage/repository';
import {createPainter} from '../thermal/skiaPainter';
import {capture} from './capture';
import type {Context, WorkspaceHost} from './context';
import type {Edition} from '../model/edition';
import {LIMITS} from '../model/edition';
import {exportProject} from './exportProject';
import {search} from './search';
import type {Workspace} from './workspace';

/**
 * Opens what a host has stored, and clears what an interrupted run left. No
 * file is touched unless the database opens. Only one workspace at a time may
 * be open on a folder.
 */
export const openWorkspace = async (
  host: WorkspaceHost,
  edition: Edition,
): Promise<Workspace> => {
  const limits = LIMITS[edition];
  const repository = await openRepository(() => host.openDatabase(), limits);
  const {projects, images, exports: zips, leftovers} = repository;
  const housekeeper = new Housekeeper(host.files, leftovers);
  await housekeeper.start();
  const painter = createPainter(host.skia);
  const context: Context = {host, limits, repository, housekeeper, painter};

  const deleting = (remove: (id: string) => Promise<void>) => (id: string) =>
    housekeeper.exclusively(() => housekeeper.discard(() => remove(id)));

  return {
    limits,

    listProjects: projects.list,
    getProject: projects.get,
    createProject: projects.create,
    updateProject: projects.update,
    setProjectStatus: projects.setStatus,
    getProjectContents: projects.getContents,
    deleteProject: deleting(projects.remove),

    listImages: images.list,
    capture: request => capture(context, request),
    annotateImage: images.annotate,
    isImageExported: images.isExported,
    deleteImage: deleting(images.remove),

    search: query => search(repository, query),

    exportProject: (id, options) => exportProject(context, id, options),
    listExports: zips.list,
    deleteExport: deleting(zips.remove),

    close: () =>
      housekeeper.exclusively(() => {
        painter.dispose();
        return repository.close();
      }),
  };
};
