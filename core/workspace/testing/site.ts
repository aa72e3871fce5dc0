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
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {adjust, openImage} from '../adjust';
import {capture} from '../capture';
import {exportProject} from '../exportProject';
import {choicesOf} from '../rendition';
import {openWorkspace} from '../workspace';
import {captureRequest, projectFields, tinyFrame} from './samples';

/** A workspace with one project, and short ways to act on that project. */
export const openSite = async (overrides = {}, edition = 'demo') => {
  const host = await createTestHost(overrides);
  const workspace = await openWorkspace(host, edition);
  const {id} = await workspace.projects.create(projectFields());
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

/** What a stop in the middle of an export leaves. */
export const HALF_WRITTEN = `tmp/inspection-${newId()}.part`;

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
