import { unprojectPoint } from '../../core/localities/plane.js';
import { compactGeometry } from './geometry.js';

test('drops a house number that is out of sequence on its street', () => {
  const locality = { code: 1, lat: 32, lng: 35 };
  const offsetsByNumber = { 2: 0, 10: 100, 12: 1200, 20: 200, 30: 300 };
  const houses = Object.entries(offsetsByNumber).map(([number, x]) => ({
    number: Number(number),
    ...unprojectPoint([x, 0], locality),
  }));
  const geometry = compactGeometry({ positions: houses, houses, isSite: false }, locality);
  expect(geometry.houses.map((house) => house[2])).toEqual([2, 10, 20, 30]);
});
