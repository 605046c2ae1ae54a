import { geoMercator, geoPath } from 'd3-geo';
import type { ReactNode } from 'react';
import { feature } from 'topojson-client';
import countries from 'world-atlas/countries-50m.json';

import type { MapPalette } from './mapPalette';
import type { Projection } from './projection';

type Topology = Parameters<typeof feature>[0];

const PATH_WORLD_SIZE = 4096;

let countriesPath: string | undefined;

/** Projects the outlines once; the camera is then only an SVG transform. */
function getCountriesPath(): string {
  if (countriesPath === undefined) {
    const mercator = geoMercator()
      .scale(PATH_WORLD_SIZE / (2 * Math.PI))
      .translate([PATH_WORLD_SIZE / 2, PATH_WORLD_SIZE / 2]);
    const outlines = feature(countries as unknown as Topology, 'countries');
    countriesPath = geoPath(mercator).digits(2)(outlines) ?? '';
  }
  return countriesPath;
}

interface CountryLayerProps {
  projection: Projection;
  palette: MapPalette;
}

export function CountryLayer({ projection, palette }: CountryLayerProps): ReactNode {
  const { origin, size, worldSize } = projection;
  const firstCopy = Math.floor(-origin.x / worldSize);
  const copyCount = Math.floor((size.width - origin.x) / worldSize) - firstCopy + 1;
  return (
    <>
      <rect width="100%" height="100%" fill={palette.water} />
      {Array.from({ length: copyCount }, (_, index) => (
        <path
          key={index}
          d={getCountriesPath()}
          transform={`translate(${origin.x + (firstCopy + index) * worldSize} ${origin.y}) scale(${worldSize / PATH_WORLD_SIZE})`}
          fill={palette.land}
          stroke={palette.border}
          strokeWidth={0.7}
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </>
  );
}
