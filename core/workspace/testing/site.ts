import {strFromU8, unzipSync} from 'fflate';
import uniq from 'lodash-es/uniq';
import {createTestHost} from '../../../testing/testHost';
import {grabExposure} from '../../camera/exposure';
import {
  DEFAULT_SCENE,
  exposeScene,
  TINY_JPEG,
} from '../../camera/testing/scene';
import {PATH_FIELDS} from '../../model/image';
import {newId} from '../../model/stamps';
import {RESCUE_FOLDER} from '../../storage/folders';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {adjust, openImage} from '../adjust';
import {capture} from '../capture';
import {exportProject} from '../exportProject';
import {choicesOf} from '../../model/adjustments';
import {openWorkspace} from '../workspace';
import {captureRequest, projectFields, tinyFrame} from './samples';

/** Short ways to act on one project. */
export const siteOf = (workspace, id) => {
  const {host} = workspace;
  const frame = tinyFrame(undefined, {photoJpeg: TINY_JPEG});
  return {
    host,
    workspace,
    id,
    capture: async (change = {}) =>
      (await capture(workspace, captureRequest(id, {frame, ...change}))).image,
    images: async () => (await workspace.images.ofProject(id)).images,
    /** Changes some of an image's choices, as Adjust does. */
    adjust: async (imageId, change) => {
      const opened = await openImage(workspace, imageId);
      return adjust(workspace, opened, {...choicesOf(opened.image), ...change});
    },
    exportZip: (options = {}) =>
      exportProject(workspace, id, {unit: 'C', ...options}),
  };
};

/** A new workspace with one project. */
export const openSite = async (overrides = {}, edition = 'demo') => {
  const workspace = await openWorkspace(
    await createTestHost(overrides),
    edition,
  );
  const {id} = await workspace.projects.create(projectFields());
  return siteOf(workspace, id);
};

/** What a stop in the middle of a rescue leaves. */
export const HALF_WRITTEN = `${RESCUE_FOLDER}/${newId()}/half.zip`;

/** Every file of an image, the captured pictures of an adjusted one too. */
export const pathsOf = image =>
  uniq(
    [image, image.asCaptured ?? {}].flatMap(each =>
      PATH_FIELDS.map(field => each[field]).filter(Boolean),
    ),
  );

/** A small frame with a real radiometric file, which can be adjusted. */
export const sceneFrame = (scene = {}, radiometry = FACTORY_RADIOMETRY) =>
  grabExposure(
    exposeScene({...DEFAULT_SCENE, width: 64, height: 2, ...scene}),
    radiometry,
  );

/** Every file of a `MemoryFiles`, but for the room that is held back. */
export const storedPaths = files =>
  [...files.contents.keys()].filter(path => path !== 'reserve/room').sort();

export const manifestOf = zip =>
  JSON.parse(strFromU8(unzipSync(zip)['project.json']));
