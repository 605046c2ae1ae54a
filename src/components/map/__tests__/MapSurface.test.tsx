import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../testing/renderWithApp';
import { MapSurface } from '../MapSurface';

const VIEWPORT = {
  points: [
    { lat: 38.77, lng: -9.13 },
    { lat: 38.71, lng: -9.14 },
  ],
};

const getCamera = () => screen.getByTestId('map').props.camera;

async function renderMap() {
  await renderWithApp(<MapSurface isInteractive viewport={VIEWPORT} renderFallback={() => null} />);
  return getCamera();
}

function shrinkMap() {
  const layout = { width: 300, height: 200 };
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
}

test('a resize refits the camera', async () => {
  const initialCamera = await renderMap();

  shrinkMap();

  expect(getCamera().zoom).toBeLessThan(initialCamera.zoom);
});

test('a resize keeps the camera once the user has moved the map', async () => {
  const initialCamera = await renderMap();
  fireEvent(screen.getByTestId('map'), 'gestureStart');

  shrinkMap();

  expect(getCamera()).toBe(initialCamera);
});
