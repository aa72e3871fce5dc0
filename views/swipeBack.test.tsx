import {Navigation} from 'react-native-navigation';
import {pressHardwareBack} from '../testing/screens';
import {goLive, pass, shoot, startApp, tap} from './testing/app';

test('iOS’s swipe back is off where a drag moves a point, also after a sheet has closed', async () => {
  const push = jest.spyOn(Navigation, 'push');
  const merge = jest.spyOn(Navigation, 'mergeOptions');
  await startApp({projects: [{}]});
  await goLive();
  await tap(/^Palette/);
  await pressHardwareBack();
  await pass(1000);
  expect(merge.mock.lastCall[1]).toEqual({
    popGesture: false,
    hardwareBackButton: {popStackOnPress: true},
  });

  await shoot(1);
  await tap(/^Last image/);
  await tap('Adjust');
  expect(
    push.mock.calls.map(([, {component}]) => [
      component.name,
      component.options.popGesture,
    ]),
  ).toEqual([
    ['ProjectDetail', true],
    ['LiveCamera', false],
    ['ImageDetail', true],
    ['Adjust', false],
  ]);
});
