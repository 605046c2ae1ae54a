import * as fc from 'fast-check';

import { fitCamera, getWorldSize, projectToWorld, ZOOM } from '../camera';

const SIZE = { width: 390, height: 844 };
const PADDING = { top: 100, right: 0, bottom: 260, left: 0 };

test('a single point is centred exactly, at the maximum zoom', () => {
  const point = { lat: 38.7133, lng: -9.1303 };

  expect(fitCamera({ points: [point], maxZoom: 17 }, SIZE, PADDING)).toEqual({
    center: point,
    zoom: 17,
  });
});

test('two points a metre apart do not zoom past street level', () => {
  const points = [
    { lat: 38.7, lng: -9.1 },
    { lat: 38.70001, lng: -9.1 },
  ];

  expect(fitCamera({ points }, SIZE, PADDING).zoom).toBe(ZOOM.street);
});

test('points on both sides of the antimeridian centre the camera between them', () => {
  const points = [
    { lat: 0, lng: 170 },
    { lat: 0, lng: -160 },
  ];

  expect(fitCamera({ points }, SIZE, PADDING).center.lng).toBeCloseTo(-175);
});

test('every point lies inside the padded area', () => {
  const coordinates = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const halfHeight = (SIZE.height - PADDING.top - PADDING.bottom) / 2;

  fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1, maxLength: 6 }), (points) => {
      const camera = fitCamera({ points }, SIZE, PADDING);
      const center = projectToWorld(camera.center);
      const worldSize = getWorldSize(camera.zoom);
      for (const { x, y } of points.map(projectToWorld)) {
        const wrappedX = x - center.x - Math.round(x - center.x);
        expect(Math.abs(wrappedX) * worldSize).toBeLessThan(SIZE.width / 2);
        expect(Math.abs(y - center.y) * worldSize).toBeLessThan(halfHeight);
      }
    }),
    { seed: 1 },
  );
});
