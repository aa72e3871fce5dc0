import {useCallback, useEffect, useRef, useState} from 'react';
import {messageOf} from '../../core/errors';
import type {ExportResult} from '../../core/workspace/workspace';
import {exportProject, shareZip} from '../../store/exportActions';
import {useStoreDispatch} from '../../store/hooks';
import {told, warned} from '../../store/notice';
import {strings} from './strings';

export type ExportState =
  | {outcome: 'working'; share: number}
  | {outcome: 'failed'; message: string}
  | ExportResult;

/** Exports at once, then opens the share sheet. The function starts over. */
export const useExport = (
  projectId: string,
): [ExportState, (leaveOut?: string[]) => Promise<void>] => {
  const dispatch = useStoreDispatch();
  const [state, setState] = useState<ExportState>({
    outcome: 'working',
    share: 0,
  });
  const watched = useRef(true);

  const run = useCallback(
    async (leaveOut?: string[]) => {
      const onProgress = (share: number) =>
        setState({outcome: 'working', share});
      onProgress(0);
      const result = await dispatch(
        exportProject(projectId, {leaveOut, onProgress}),
      ).catch((error): ExportState => ({
        outcome: 'failed',
        message: messageOf(error),
      }));
      setState(result);
      if (!watched.current) {
        // The user went back. They hear how it ended, but get no share sheet.
        dispatch(
          result.outcome === 'created'
            ? told(strings.created)
            : warned(strings.failed),
        );
      } else if (result.outcome === 'created') {
        await dispatch(shareZip(result.record.filePath));
      }
    },
    [dispatch, projectId],
  );

  useEffect(() => {
    void run();
    return () => {
      watched.current = false;
    };
  }, [run]);

  return [state, run];
};
