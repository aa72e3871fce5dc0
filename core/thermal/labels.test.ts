import fc from 'fast-check';
import clamp from 'lodash-es/clamp';
import inRange from 'lodash-es/inRange';
import {placeLabels} from './labels';

const PICTURE = {width: 296, height: 222};
const LABEL = {width: 80, height: 22};
const fraction = fc.integer({min: 0, max: 100}).map(value => value / 100);
const place = fc.record({x: fraction, y: fraction});

test('a label stays on the picture, and hides no marked pixel', () => {
  fc.assert(
    fc.property(
      fc.record({min: place, max: place, spot: place, reference: place}),
      places => {
        const corners = placeLabels(
          places,
          {spot: LABEL, reference: LABEL},
          PICTURE,
        );
        expect(Object.keys(corners)).toHaveLength(2);
        for (const corner of Object.values(corners)) {
          expect(corner).toEqual({
            x: clamp(corner.x, 0, PICTURE.width - LABEL.width),
            y: clamp(corner.y, 0, PICTURE.height - LABEL.height),
          });
          const isHidden = ({x, y}) =>
            inRange(x * PICTURE.width - corner.x, LABEL.width) &&
            inRange(y * PICTURE.height - corner.y, LABEL.height);
          expect(Object.values(places).filter(isHidden)).toEqual([]);
        }
      },
    ),
    {numRuns: 500},
  );
});
