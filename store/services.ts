import {CameraSession} from '../core/camera/session/session';
import type {Host} from '../core/host';
import type {Edition} from '../core/model/edition';
import type {Workspace} from '../core/workspace/workspace';
import {openWorkspace} from '../core/workspace/workspace';

/** The long-lived things that are not state. */
export interface Services {
  host: Host;
  session: CameraSession;
  /** Opens on first use. After a failure, the next call tries again. */
  workspace(edition: Edition): Promise<Workspace>;
}

export const createServices = (host: Host): Services => {
  let opened: Promise<Workspace> | undefined;
  return {
    host,
    session: new CameraSession(host.createCamera?.() ?? null),
    workspace: edition =>
      (opened ??= openWorkspace(host, edition).catch(error => {
        opened = undefined;
        throw error;
      })),
  };
};
