import type {Host} from '../host';
import type {Housekeeper} from '../storage/housekeeper';
import type {Repository} from '../storage/repository';
import type {Painter} from '../thermal/painter';
import type {Limits} from '../model/edition';

export type WorkspaceHost = Pick<
  Host,
  'files' | 'openDatabase' | 'skia' | 'base64' | 'viewerTemplate'
>;

/** What the workspace's actions work with. */
export interface Context {
  host: WorkspaceHost;
  limits: Limits;
  repository: Repository;
  housekeeper: Housekeeper;
  painter: Painter;
}
