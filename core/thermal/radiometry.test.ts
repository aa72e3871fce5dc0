import {formatAmount} from './quantity';
import {
  FACTORY_RADIOMETRY,
  RADIOMETRY_QUANTITIES,
  radiometrySchema,
} from './radiometry';

const check = (change, unit) =>
  radiometrySchema(unit).validateSync({...FACTORY_RADIOMETRY, ...change});

test.each([
  [
    {reflectedC: '298'},
    'C',
    'Reflected temperature must be from −50 to 200 °C',
  ],
  [
    {reflectedC: '400'},
    'F',
    'Reflected temperature must be from −58 to 392 °F',
  ],
  [{airC: '61'}, 'C', 'Air temperature must be from −40 to 60 °C'],
  [{airC: '141'}, 'F', 'Air temperature must be from −40 to 140 °F'],
  [{emissivity: '95'}, 'C', 'Emissivity must be from 0.01 to 1'],
  [{distanceM: '0'}, 'C', 'Distance must be from 0.2 to 100 m'],
  [{distanceM: '0.5'}, 'F', 'Distance must be from 0.66 to 328.08 ft'],
  [{humidityPct: '101'}, 'C', 'Humidity must be from 0 to 100 %'],
  [{emissivity: '0.8.5'}, 'C', 'Emissivity must be a number'],
  [{emissivity: NaN}, 'C', 'Emissivity must be a number'],
  [{distanceM: ' '}, 'C', 'Distance is required'],
])('refuses %j in °%s by name', (change, unit, message) => {
  expect(() => check(change, unit)).toThrow(message);
});

test('converts what was typed, and never an untouched value', () => {
  expect(
    check({reflectedC: '−58', airC: 21.3777, distanceM: '2,5'}, 'F'),
  ).toEqual({
    ...FACTORY_RADIOMETRY,
    reflectedC: -50,
    airC: 21.3777,
    distanceM: 0.762,
  });
});

test.each(['C', 'F'])('each limit can be typed as it is shown in °%s', unit => {
  for (const [key, quantity] of Object.entries(RADIOMETRY_QUANTITIES)) {
    for (const limit of [quantity.min, quantity.max]) {
      const shown = formatAmount(quantity, limit, unit);
      expect(check({[key]: shown}, unit)[key]).toBeCloseTo(limit, 2);
    }
  }
});
