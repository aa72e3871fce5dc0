import {fireEvent, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {OVERHANG} from '../../core/thermal/markers';
import {outside, pass} from './app';

/** A finger through these places of a picture of 300 × 400. One place is a tap. */
export const touchPicture = (...places) => {
  const events = places.map(([x, y]) => ({
    x: x + OVERHANG,
    y: y + OVERHANG,
  }));
  const gesture = getByGestureTestId(events.length > 1 ? 'drag' : 'tap');
  return outside(() =>
    fireGestureHandler(gesture, [events[0], ...events, events.at(-1)]),
  );
};

/** Drags a scale bar that is 200 high, from `y` down by `travel`. */
export const dragScaleBar = async (y, travel) => {
  fireEvent(screen.getByTestId('scale'), 'layout', {
    nativeEvent: {layout: {y: 52, height: 200}},
  });
  await pass();
  await outside(() =>
    fireGestureHandler(getByGestureTestId('scale'), [
      {y: 52 + y},
      {y: 52 + y},
      {y: 52 + y + travel},
      {y: 52 + y + travel},
    ]),
  );
};

/** What the sheet's library reports once a swipe has taken the sheet away. */
export const swipeSheetAway = () =>
  outside(() =>
    screen.UNSAFE_root.findAll(
      ({props}) => props.enablePanDownToClose && props.onClose,
    )[0].props.onClose(),
  );
