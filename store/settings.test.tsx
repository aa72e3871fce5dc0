import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import omit from 'lodash-es/omit';
import {persistStore} from 'redux-persist';
import {EDITIONS} from '../core/model/edition';
import {
  FACTORY_PREFERENCES,
  preferencesSchema,
} from '../core/model/preferences';
import {createStore} from './createStore';
import {preferencesSaved} from './settings';

const FACTORY = {...FACTORY_PREFERENCES, edition: 'demo'};
const CHOSEN = {
  unit: 'F',
  defaultPalette: 'lava',
  defaultRadiometry: {
    emissivity: 0.9,
    reflectedC: 25,
    distanceM: 3,
    airC: -5,
    humidityPct: 0,
  },
  autoNuc: false,
  edition: 'pro',
};

// No store gets the time to write over what the next one is to read.
jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});

const restoredFrom = async text => {
  await AsyncStorage.setItem('persist:settings', text);
  const store = createStore({});
  await new Promise(resolve => persistStore(store, null, resolve));
  return omit(store.getState().settings, '_persist');
};

/** `fields` holds stored texts, which replace those of the chosen settings. */
const restoredWith = fields =>
  restoredFrom(
    JSON.stringify({
      ...mapValues(CHOSEN, value => JSON.stringify(value)),
      _persist: '{"version":1,"rehydrated":true}',
      ...fields,
    }),
  );

test.each([
  ['edition', '"dem0"'],
  ['defaultPalette', '"irom"'],
  ['unit', '"K"'],
  ['unit', 'null'],
  ['unit', '["F"]'],
  ['unit', 'F'],
  ['unit', undefined],
  ['autoNuc', '"false"'],
  ['defaultRadiometry', 'null'],
  ['defaultRadiometry', '"0.9"'],
  ['defaultRadiometry', '{"emissivity":0.'],
])(
  '%s stored as %s gets its factory value, and the rest stay',
  async (name, text) => {
    expect(await restoredWith({[name]: text})).toEqual({
      ...CHOSEN,
      [name]: FACTORY[name],
    });
  },
);

test('radiometry that is partly wrong keeps its good values', async () => {
  const {defaultRadiometry} = await restoredWith({
    defaultRadiometry:
      '{"emissivity":0.9,"reflectedC":298,"distanceM":"far","humidityPct":0,"wind":3}',
  });
  expect(defaultRadiometry).toEqual({
    ...FACTORY.defaultRadiometry,
    emissivity: 0.9,
    humidityPct: 0,
  });
});

test.each([{_persist: '{"vers'}, {_persist: undefined}, {theme: '"dark"'}])(
  'the settings are unharmed by %j',
  async fields => {
    expect(await restoredWith(fields)).toEqual(CHOSEN);
  },
);

test.each(['not JSON', '{"unit":"\\"F', 'null', '7', '"text"', '[]'])(
  'settings stored as %s give the factory settings',
  async text => {
    expect(await restoredFrom(text)).toEqual(FACTORY);
  },
);

test('whatever is stored, the settings are valid', async () => {
  const anyFields = fc.record(
    mapValues(CHOSEN, () => fc.oneof(fc.json(), fc.string())),
    {requiredKeys: []},
  );
  await fc.assert(
    fc.asyncProperty(anyFields, async fields => {
      const settings = await restoredWith(fields);
      expect(preferencesSchema('C').isValidSync(settings, {strict: true})).toBe(
        true,
      );
      expect(EDITIONS).toContain(settings.edition);
    }),
  );
});

test('a read that fails does not cost the stored settings', async () => {
  jest.clearAllTimers();
  await AsyncStorage.setItem('persist:settings', 'the stored ones');
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('I/O'));
  const store = createStore({});
  await new Promise(resolve => persistStore(store, null, resolve));
  await jest.advanceTimersByTimeAsync(100);
  expect(await AsyncStorage.getItem('persist:settings')).toBe(
    'the stored ones',
  );

  store.dispatch(preferencesSaved({...FACTORY_PREFERENCES, unit: 'F'}));
  await jest.advanceTimersByTimeAsync(100);
  expect(await AsyncStorage.getItem('persist:settings')).toContain('F');
});
