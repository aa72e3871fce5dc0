import {messageOf} from '../core/errors';
import type {Workspace} from '../core/workspace/workspace';
import type {Thunk} from './createStore';
import {reportProblem} from './notice';
import {inWorkspace, records} from './records';

/**
 * Runs a job whose input or result is too large for the store. It settles only
 * once the screens show what the job changed.
 */
export const changeRecords =
  <Result>(
    job: (workspace: Workspace) => Promise<Result>,
  ): Thunk<Promise<Result>> =>
  async dispatch => {
    try {
      return await dispatch(inWorkspace(job));
    } finally {
      dispatch(records.util.invalidateTags(['stored']));
      await Promise.all(dispatch(records.util.getRunningQueriesThunk()));
    }
  };

/** Shares a ZIP without checking it, so the caller must just have written or checked it. */
export const openShareSheet =
  (path: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, {host, session}) => {
    // While the phone is on a handheld camera's Wi-Fi, no app can send the ZIP on.
    await session.close();
    await host
      .share(path)
      .catch(error => dispatch(reportProblem(messageOf(error))));
  };
