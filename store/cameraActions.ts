import {SimulatedCamera} from '../core/camera/simulated/simulatedCamera';
import {asSentence, messageOf} from '../core/errors';
import {formatImageCount} from '../core/model/edition';
import type {Choices} from '../core/thermal/choices';
import {capture} from '../core/workspace/capture';
import type {Thunk} from './createStore';
import {liveChanged, liveReset, selectLive} from './live';
import {announce, reportProblem} from './notice';
import {selectLimits} from './settings';
import {changeRecords} from './workspaceActions';

export const switchToSimulatedCamera =
  (): Thunk =>
  (dispatch, _getState, {host, session}) => {
    dispatch(liveChanged({simulated: true}));
    session.replaceCamera(new SimulatedCamera(host.skia));
    session.connect();
  };

export const runNuc =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, {session}) => {
    await session
      .runNuc()
      .catch(error => dispatch(reportProblem(messageOf(error))));
  };

export const switchGps =
  (on: boolean): Thunk<Promise<void>> =>
  async (dispatch, _getState, {host}) => {
    dispatch(liveChanged({gps: on, prompting: on}));
    if (!on) {
      host.location.stop();
      return;
    }
    const switchOff = (reason: string) => {
      dispatch(liveChanged({gps: false}));
      dispatch(reportProblem(`${reason} Images are saved without GPS.`));
    };
    await host.location
      .start(() => switchOff('Location access is denied.'))
      .catch(error =>
        switchOff(`Location is unavailable (${messageOf(error)}).`),
      );
    dispatch(liveChanged({prompting: false}));
  };

/** The shutter. It stays shut until the screen knows the new count. */
export const captureImage =
  (projectId: string, choices: Choices): Thunk<Promise<void>> =>
  async (dispatch, getState, {host, session}) => {
    const {gps, saving} = selectLive(getState());
    if (saving) {
      return;
    }
    dispatch(liveChanged({saving: true, savedId: null}));
    try {
      const fix = host.location.getFix();
      const frame = await session.grabFrame();
      const {image, imageCount} = await dispatch(
        changeRecords(workspace =>
          capture(workspace, {projectId, frame, choices, fix}),
        ),
      );
      const saved = `Saved ${formatImageCount(imageCount, selectLimits(getState()))}`;
      dispatch(liveChanged({saving: false, savedId: image.id}));
      dispatch(announce(gps && !fix ? `${saved}, with no GPS fix` : saved));
    } catch (error) {
      dispatch(liveChanged({saving: false}));
      dispatch(reportProblem(`${asSentence(error)} The image was not saved.`));
    }
  };

export const setForeground =
  (foreground: boolean): Thunk =>
  (_dispatch, getState, {session}) => {
    // Android reports the location prompt as the app going away.
    if (foreground || !selectLive(getState()).prompting) {
      session.setForeground(foreground);
    }
  };

/** Lets go of the camera and GPS, and forgets the live screen's choices. */
export const leaveProject =
  (): Thunk =>
  (dispatch, _getState, {host, session}) => {
    session.replaceCamera(host.createCamera?.() ?? null);
    host.location.stop();
    dispatch(liveReset());
  };
