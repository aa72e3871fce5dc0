import {SimulatedCamera} from '../core/camera/simulated/simulatedCamera';
import {messageOf} from '../core/errors';
import {formatImageCount} from '../core/model/edition';
import type {Thunk} from './createStore';
import {liveChanged, liveReset, selectLive, selectPalette} from './live';
import {told, warned} from './notice';
import {records, recordsChanged} from './records';
import {selectEdition, selectLimits} from './settings';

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
    await session.runNuc().catch(error => dispatch(warned(messageOf(error))));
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
      dispatch(warned(`${reason} Images are saved without GPS.`));
    };
    await host.location
      .start(() => switchOff('Location access is denied.'))
      .catch(error =>
        switchOff(`Location is unavailable (${messageOf(error)}).`),
      );
    dispatch(liveChanged({prompting: false}));
  };

/** The shutter. What is on screen at the tap decides the picture's style. */
export const captureImage =
  (projectId: string): Thunk<Promise<void>> =>
  async (dispatch, getState, {host, session, workspace}) => {
    const state = getState();
    const {mode, scale, points, gps, saving} = selectLive(state);
    if (saving) {
      return;
    }
    dispatch(liveChanged({saving: true}));
    try {
      const fix = host.location.getFix();
      const frame = await session.grabFrame();
      const stored = await workspace(selectEdition(state));
      const {number} = await stored.capture({
        projectId,
        frame,
        choices: {
          radiometry: frame.radiometry,
          points,
          scale,
          palette: selectPalette(state),
          mode,
        },
        fix,
      });
      const count = formatImageCount(number, selectLimits(state));
      dispatch(told(`Saved ${count}${gps && !fix ? ', with no GPS fix' : ''}`));
    } catch (error) {
      dispatch(
        warned(
          `${messageOf(error).replace(/\.$/, '')}. The image was not saved.`,
        ),
      );
    }
    dispatch(recordsChanged);
    // The shutter stays shut until the screen knows the new count.
    await Promise.all(dispatch(records.util.getRunningQueriesThunk()));
    dispatch(liveChanged({saving: false}));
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
