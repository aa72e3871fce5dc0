import {useState} from 'react';
import {isDatabaseFailure, messageOf} from '../../core/errors';
import type {ProjectSummary} from '../../core/model/project';
import type {ExportResult} from '../../core/workspace/exportProject';
import {exportProject} from '../../core/workspace/exportProject';
import {useIsMounted} from '../../helpers/useIsMounted';
import {useOnOpen} from '../../helpers/useOnOpen';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {announce, reportProblem} from '../../store/notice';
import {selectUnit} from '../../store/settings';
import {changeRecords, openShareSheet} from '../../store/workspaceActions';
import {strings} from './strings';

export type ExportState =
  /** A project with no images is exported only once the user says so. */
  | {outcome: 'empty'}
  | {outcome: 'working'; progress: number}
  | {outcome: 'failed'; message: string; isDatabaseFailure: boolean}
  | ExportResult;

export type RunExport = (acceptDamage?: boolean) => Promise<void>;

/** Exports at once, then opens the share sheet. The returned function exports again. */
export const useExport = ({
  id,
  imageCount,
}: ProjectSummary): [ExportState, RunExport] => {
  const dispatch = useStoreDispatch();
  const unit = useStoreSelector(selectUnit);
  const [state, setState] = useState<ExportState>(
    imageCount > 0 ? {outcome: 'working', progress: 0} : {outcome: 'empty'},
  );
  const isWatched = useIsMounted();

  const run: RunExport = async acceptDamage => {
    const onProgress = (progress: number) =>
      setState({outcome: 'working', progress});
    onProgress(0);
    const result = await dispatch(
      changeRecords(workspace =>
        exportProject(workspace, id, {unit, acceptDamage, onProgress}),
      ),
    ).catch((error): ExportState => ({
      outcome: 'failed',
      message: messageOf(error),
      isDatabaseFailure: isDatabaseFailure(error),
    }));
    setState(result);
    if (!isWatched.current) {
      // The user went back. They hear how it ended, but get no share sheet.
      dispatch(
        'record' in result
          ? announce(strings[result.outcome])
          : reportProblem(strings.failed),
      );
    } else if ('record' in result) {
      await dispatch(openShareSheet(result.record.filePath));
    }
  };

  useOnOpen(() => state.outcome === 'working' && run());

  return [state, run];
};
