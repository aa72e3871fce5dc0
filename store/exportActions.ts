import {messageOf} from '../core/errors';
import type {ExportOptions} from '../core/export/projectZip';
import type {ExportResult} from '../core/workspace/workspace';
import type {Thunk} from './createStore';
import {warned} from './notice';
import {recordsChanged} from './records';
import {selectEdition, selectUnit} from './settings';

export const exportProject =
  (
    projectId: string,
    options: Omit<ExportOptions, 'unit'>,
  ): Thunk<Promise<ExportResult>> =>
  async (dispatch, getState, {workspace}) => {
    const stored = await workspace(selectEdition(getState()));
    const result = await stored.exportProject(projectId, {
      ...options,
      unit: selectUnit(getState()),
    });
    dispatch(recordsChanged);
    return result;
  };

export const shareZip =
  (path: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, {host, session}) => {
    // While the phone is on a handheld camera's Wi-Fi, no app can send the ZIP on.
    await session.close();
    await host.share(path).catch(error => dispatch(warned(messageOf(error))));
  };
