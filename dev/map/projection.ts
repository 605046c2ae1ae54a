import {
  getWorldSize,
  projectToWorld,
  type Padding,
  type Size,
  type WorldPoint,
} from '../../src/domain/map/camera';
import type { Coordinates } from '../../src/domain/map/geometry';

export interface ScreenPoint {
  x: number;
  y: number;
}

/** The preview's camera, with its centre in world units. */
export interface WorldCamera extends WorldPoint {
  zoom: number;
}

/** Relates world units to the screen: `screen = world * worldSize + origin`. */
export interface Projection {
  size: Size;
  zoom: number;
  worldSize: number;
  origin: ScreenPoint;
  centerX: number;
}

export function createProjection(camera: WorldCamera, size: Size, padding: Padding): Projection {
  const worldSize = getWorldSize(camera.zoom);
  const origin = {
    x: (size.width + padding.left - padding.right) / 2 - camera.x * worldSize,
    y: (size.height + padding.top - padding.bottom) / 2 - camera.y * worldSize,
  };
  return { size, zoom: camera.zoom, worldSize, origin, centerX: camera.x };
}

/** The world repeats horizontally; returns the copy of `x` that is nearest to `referenceX`. */
function findNearestCopy(x: number, referenceX: number): number {
  return x - Math.round(x - referenceX);
}

export function projectPoint(projection: Projection, coordinates: Coordinates): ScreenPoint {
  const { x, y } = projectToWorld(coordinates);
  return {
    x: findNearestCopy(x, projection.centerX) * projection.worldSize + projection.origin.x,
    y: y * projection.worldSize + projection.origin.y,
  };
}

/** Keeps consecutive points in one copy of the world, so that a line crosses the antimeridian. */
export function projectLine(projection: Projection, points: readonly Coordinates[]): ScreenPoint[] {
  let previousX = projection.centerX;
  return points.map(projectToWorld).map(({ x, y }) => {
    previousX = findNearestCopy(x, previousX);
    return {
      x: previousX * projection.worldSize + projection.origin.x,
      y: y * projection.worldSize + projection.origin.y,
    };
  });
}
