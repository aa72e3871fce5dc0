import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {grabFile} from '../../../hosts/node/grabFile';
import {capturePath} from '../../../testing/needs';
import {createTestHost} from '../../../testing/testHost';
import {FACTORY_RADIOMETRY} from '../../thermal/radiometry';
import {capture} from '../../workspace/capture';
import {exportProject} from '../../workspace/exportProject';
import {captureRequest, projectFields} from '../../workspace/testing/samples';
import {openWorkspace} from '../../workspace/workspace';

const realFrame = (skia, name) =>
  grabFile(skia, {name, path: capturePath(`${name}.jpg`)}, FACTORY_RADIOMETRY);

/**
 * A project in a new workspace. A shot is a capture request with notes and
 * tags, and with the name of a real `capture` if its frame is to be one.
 */
export const projectWith = async (shots, fields = {}) => {
  const host = await createTestHost();
  const workspace = await openWorkspace(host, 'demo');
  const {id} = await workspace.projects.create(projectFields(fields));
  for (const {capture: name, notes = '', tags = [], ...request} of shots) {
    if (name) {
      request.frame = await realFrame(host.skia, name);
    }
    const {image} = await capture(workspace, captureRequest(id, request));
    await workspace.images.annotate(image.id, {notes, tags});
  }
  const exportZip = async (options = {}) => {
    const result = await exportProject(workspace, id, {unit: 'C', ...options});
    const stored = result.record?.filePath;
    return {
      ...result,
      name: stored && path.basename(stored),
      bytes: stored && (await host.files.read(stored)),
    };
  };
  const images = (await workspace.images.ofProject(id)).images;
  return {host, workspace, id, images, exportZip};
};

/** A folder on disk that lasts as long as the test file. */
export const scratchFolder = () => {
  const root = mkdtempSync(path.join(tmpdir(), 'thermal-export-'));
  afterAll(() => rmSync(root, {recursive: true}));
  return {
    /** Writes a file into an empty folder of its own, and gives its path. */
    put: (name, bytes) => {
      const file = path.join(mkdtempSync(`${root}/`), name);
      writeFileSync(file, bytes);
      return file;
    },
  };
};

/** What a program prints. Throws unless it exits with 0. */
export const outputOf = (program, ...args) =>
  execFileSync(program, args, {encoding: 'utf8'});
