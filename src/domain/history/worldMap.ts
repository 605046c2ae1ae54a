import { geoNaturalEarth1, geoPath } from 'd3-geo';
import countryCodeTable from 'i18n-iso-countries/codes.json';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/countries-110m.json';

import { toCoordinates, type Coordinates } from '../map/geometry';
import { getTripCoordinates } from '../trips/destination';
import { collectCountryCodes, type PastTrip } from './travelHistory';

export const WORLD_MAP_SIZE = { width: 340, height: 155 };

/** SVG path data in the coordinate system of WORLD_MAP_SIZE. */
export interface WorldMapPaths {
  land: string;
  visitedCountries: string;
  flights: string;
  destinations: string;
}

const DESTINATION_RADIUS = 2.8;

// The frame crops Antarctica; the rotation keeps Siberia in one piece.
const projection = geoNaturalEarth1()
  .rotate([-11, 0])
  .scale(62)
  .translate([WORLD_MAP_SIZE.width / 2, 89])
  .clipExtent([
    [0, 0],
    [WORLD_MAP_SIZE.width, WORLD_MAP_SIZE.height],
  ]);
const createPath = geoPath(projection).digits(1).pointRadius(DESTINATION_RADIUS);

let countryOutlines: { countryCode: string; path: string }[] | undefined;

/** Projects the outlines on first use, which keeps the work out of the app's launch. */
function getCountryOutlines(): { countryCode: string; path: string }[] {
  if (countryOutlines) return countryOutlines;
  const topology = worldAtlas as unknown as Topology<{ countries: GeometryCollection }>;
  const countryCodesByNumber = new Map(
    countryCodeTable.map(([countryCode, , numericCode]) => [numericCode, countryCode]),
  );
  countryOutlines = feature(topology, topology.objects.countries).features.map((country) => ({
    countryCode: countryCodesByNumber.get(String(country.id)) ?? '',
    path: createPath(country) ?? '',
  }));
  return countryOutlines;
}

/** d3-geo draws each line along the great circle and cuts it at the edge of the map. */
function createFlightPath(from: Coordinates | null, to: Coordinates | null): string {
  if (!from || !to) return '';
  const coordinates = [from, to].map(({ lat, lng }) => [lng, lat]);
  return createPath({ type: 'LineString', coordinates }) ?? '';
}

function createPointPath(point: Coordinates | null): string {
  return (point && createPath({ type: 'Point', coordinates: [point.lng, point.lat] })) ?? '';
}

const joinDistinctPaths = (paths: string[]): string => [...new Set(paths)].join('');

export function createWorldMapPaths(pastTrips: readonly PastTrip[]): WorldMapPaths {
  const outlines = getCountryOutlines();
  const visitedCountryCodes = collectCountryCodes(pastTrips);
  const visitedOutlines = outlines.filter(({ countryCode }) =>
    visitedCountryCodes.has(countryCode),
  );
  const flightPaths = pastTrips
    .flatMap(({ flights }) => flights)
    .map(({ lat, lng, endLat, endLng }) =>
      createFlightPath(toCoordinates(lat, lng), toCoordinates(endLat, endLng)),
    );
  const destinationPaths = pastTrips.map(({ trip }) => createPointPath(getTripCoordinates(trip)));
  return {
    land: outlines.map(({ path }) => path).join(''),
    visitedCountries: visitedOutlines.map(({ path }) => path).join(''),
    flights: joinDistinctPaths(flightPaths),
    destinations: joinDistinctPaths(destinationPaths),
  };
}
