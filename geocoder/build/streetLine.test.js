import { traceStreetLine } from './streetLine.js';

const getOffsets = (points) => traceStreetLine(points).map((point) => point[2]);

test('measures a U-shaped street along its curve', () => {
  const points = [
    [200, 100],
    [0, 0],
    [100, 0],
    [0, 100],
    [200, 0],
  ];
  expect(getOffsets(points)).toEqual([0, 100, 200, 300, 400]);
});

test('gives a side branch the offset of its fork', () => {
  const points = [
    [0, 0],
    [200, 0],
    [200, 50],
    [400, 0],
  ];
  expect(getOffsets(points)).toEqual([0, 200, 200, 400]);
});
