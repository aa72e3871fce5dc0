import {strFromU8, unzipSync} from 'fflate';
import {createTestHost} from '../../../testing/testHost';
import {TINY_JPEG} from '../../camera/testing/scene';
import {newId} from '../../model/stamps';
import {openWorkspace} from '../openWorkspace';
import {captureRequest, projectFields, tinyFrame} from './samples';

/** A workspace with one project, and short ways to act on that project. */
export const openSite = async (overrides = {}, edition = 'demo') => {
  const host = await createTestHost(overrides);
  const workspace = await openWorkspace(host, edition);
  const {id} = await workspace.createProject(projectFields());
  const frame = tinyFrame(undefined, {photoJpeg: TINY_JPEG});
  return {
    host,
    workspace,
    id,
    capture: (change = {}) =>
      workspace.capture(captureRequest(id, {frame, ...change})),
    exportZip: (options = {}) =>
      workspace.exportProject(id, {unit: 'C', ...options}),
  };
};

/** What a stop in the middle of an export leaves. */
export const HALF_WRITTEN = `tmp/inspection-${newId()}.part`;

export const pathsOf = image =>
  [image.radiometricPath, image.thermalPngPath, image.visualJpgPath].filter(
    Boolean,
  );

/** Every file of a `MemoryFiles`, but for the room that is held back. */
export const storedPaths = files =>
  [...files.contents.keys()].filter(path => path !== 'reserve/room').sort();

export const manifestOf = zip =>
  JSON.parse(strFromU8(unzipSync(zip)['project.json']));
