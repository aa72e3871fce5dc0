import './testing/mocks';
import {createLocationSource} from '../../core/model/location';
import {describeLocationContract} from '../testing/locationContract';
import {createPositionService} from './position';
import {changeSetting, world} from './testing/fakeGeolocation';
import {onPhone, PLATFORMS} from './testing/phone';

jest.useFakeTimers();

const wait = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

describe.each(PLATFORMS)('%s', os => {
  onPhone(os);

  let source;
  let onDenied;
  beforeEach(() => {
    source = createLocationSource(createPositionService());
    onDenied = jest.fn();
  });
  afterEach(() => jest.clearAllTimers());

  const start = async () => {
    await Promise.all([source.start(onDenied), wait(0.1)]);
  };

  /** The seconds, of the next five minutes, in which a capture gets no fix. */
  const secondsWithoutFix = async () => {
    let count = 0;
    for (let second = 0; second < 300; second++) {
      await wait(1);
      count += source.getFix() ? 0 : 1;
    }
    return count;
  };

  describeLocationContract('phone', async () => ({
    start,
    stop: async () => source.stop(),
    getFix: async () => source.getFix(),
    denials: async () => onDenied.mock.calls.length,
    setPermitted: async yes => changeSetting(yes ? 'precise' : 'denied'),
    moveTo: async place => {
      world.place = place;
    },
    settle: () => wait(1),
  }));

  test('nothing is asked until GPS is turned on', async () => {
    await wait(60);
    expect(world.prompts).toBe(0);
  });

  test.each([
    ['outdoors', {}],
    ['indoors', {indoors: true}],
    ['with approximate location only', {answer: 'approximate'}],
  ])('someone standing still %s always has a fix', async (_, scene) => {
    Object.assign(world, scene);
    await start();
    await wait(2);
    expect(await secondsWithoutFix()).toBe(0);
    expect(onDenied).not.toHaveBeenCalled();
  });

  test('a user who chose approximate location is not asked again', async () => {
    world.answer = 'approximate';
    await start();
    await start();
    await wait(60);
    expect(world.prompts).toBe(1);
  });

  test('stopping leaves nothing running', async () => {
    world.indoors = true;
    await start();
    await wait(100);
    source.stop();
    await wait(20);
    expect(jest.getTimerCount()).toBe(0);
  });

  if (os === 'ios') {
    test('permission that is taken back is a denial', async () => {
      await start();
      await wait(2);
      changeSetting('denied');
      expect([onDenied.mock.calls.length, source.getFix()]).toEqual([1, null]);
    });
  } else {
    test('location that is switched on late is followed closely', async () => {
      world.switchedOn = false;
      await start();
      await wait(20);
      world.switchedOn = true;
      await wait(20);
      world.place = {lat: 1, lon: 2, accuracyM: 3};
      await wait(1);
      expect(source.getFix()).toMatchObject(world.place);
    });
  }
});
