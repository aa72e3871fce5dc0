import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {capture} from '../core/workspace/capture';
import {captureRequest, projectFields} from '../core/workspace/testing/samples';
import {openWorkspace} from '../core/workspace/workspace';
import {describeNeeding} from '../testing/needs';
import {createTestHost} from '../testing/testHost';
import {launchWithProfile} from './testing/browser';
import {remoteHost, startHostPage} from './testing/hostPage/remote';
import {setUpRig} from './testing/rig';

describeNeeding(['chromium'], "at the browser's quota", () => {
  const rig = setUpRig(startHostPage);
  let closeProfile;
  afterEach(() => closeProfile?.());

  // Chromium has one file system for each, and they count room differently.
  const WINDOWS = {
    private: () => rig.open(),
    normal: async () => {
      const {url} = await rig.open();
      const profile = mkdtempSync(path.join(tmpdir(), 'thermal-profile-'));
      const context = await launchWithProfile(profile);
      closeProfile = async () => {
        await context.close();
        rmSync(profile, {recursive: true, force: true});
      };
      const page = await context.newPage();
      await page.goto(url);
      return {url, context, page};
    },
  };

  const workspaceIn = async page => {
    const {files, openDatabase} = await remoteHost(page);
    const host = await createTestHost({files, openDatabase});
    return {files, workspace: await openWorkspace(host, 'demo')};
  };

  test.each(Object.keys(WINDOWS))(
    'a %s window starts, and deletes an image and a project',
    async kind => {
      const {url, context, page} = await WINDOWS[kind]();
      const {workspace: before} = await workspaceIn(page);
      const {id} = await before.projects.create(projectFields());
      const {image: first} = await capture(before, captureRequest(id));
      const {image: second} = await capture(before, captureRequest(id));

      await page.reload();
      // So far below what is stored that giving up a file makes no room.
      const devTools = await context.newCDPSession(page);
      await devTools.send('Storage.overrideQuotaForOrigin', {
        origin: new URL(url).origin,
        quotaSize: 1,
      });
      const {workspace, files} = await workspaceIn(page);
      await expect(
        capture(workspace, captureRequest(id)),
      ).rejects.toMatchObject({code: 'storage_full'});

      await workspace.images.remove(first.id);
      expect(await files.list('images')).toEqual([second.id]);
      await workspace.projects.remove(id);
      expect(await files.list('images')).toEqual([]);
    },
  );
});
