import type {Host} from '../host';
import type {Edition, Limits} from '../model/edition';
import {LIMITS} from '../model/edition';
import type {Repository} from '../storage/repository';
import {openRepository} from '../storage/repository';
import type {Painter} from '../thermal/painter';
import {createPainter} from '../thermal/skiaPainter';

export type WorkspaceHost = Omit<
  Host,
  'location' | 'createCamera' | 'share' | 'keepAwake' | 'watchGraphics'
>;

/** What is stored, and the tools of the jobs in this folder. */
export interface Workspace extends Repository {
  host: WorkspaceHost;
  limits: Limits;
  painter: Painter;
}

export const openWorkspace = async (
  host: WorkspaceHost,
  edition: Edition,
): Promise<Workspace> => {
  const limits = LIMITS[edition];
  const repository = await openRepository(host, limits);
  const painter = createPainter(host.skia);
  return {
    ...repository,
    host,
    limits,
    painter,
    close: () => repository.close().finally(painter.dispose),
  };
};
