import type { ReactNode } from 'react';

import type { MapPalette } from './mapPalette';
import type { Projection, ScreenPoint } from './projection';

const GRID_ANGLE_DEGREES = -17;
const GRID_ANGLE = (GRID_ANGLE_DEGREES * Math.PI) / 180;
const BLOCK = { width: 62, height: 38, gap: 4.5 };
const AVENUE = { spacing: 430, amplitude: 70, period: 150, width: 11 };
const RIVER = { markerClearance: 175, width: 420 };

/** Returns a repeatable value in [0, 1) for a grid cell. */
function hashCell(column: number, row: number): number {
  const value = Math.sin((column % 4096) * 127.1 + (row % 4096) * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: Math.ceil(last) - Math.floor(first) + 1 }, (_, index) => {
    return Math.floor(first) + index;
  });
}

/** `center` is the screen's centre in grid units; shapes are drawn relative to it. */
function createBlocks(center: ScreenPoint, radius: number) {
  const rows = listIntegers((center.y - radius) / BLOCK.height, (center.y + radius) / BLOCK.height);
  const columns = listIntegers(
    (center.x - radius) / BLOCK.width - 2,
    (center.x + radius) / BLOCK.width,
  );
  return rows.flatMap((row) => {
    const getEdge = (column: number) => (column + hashCell(column, row) * 0.6) * BLOCK.width;
    return columns.map((column) => ({
      key: `${column}:${row}`,
      x: getEdge(column) - center.x,
      y: row * BLOCK.height - center.y,
      width: getEdge(column + 1) - getEdge(column) - BLOCK.gap,
      shade: hashCell(row, column),
    }));
  });
}

/** Returns parallel winding lines, as [across, along] pairs relative to the screen's centre. */
function createAvenues(across: number, along: number, radius: number): [number, number][][] {
  const extent = radius + AVENUE.amplitude;
  const samples = listIntegers(-radius / 20, radius / 20).map((index) => index * 20);
  return listIntegers((across - extent) / AVENUE.spacing, (across + extent) / AVENUE.spacing).map(
    (index) =>
      samples.map((offset) => [
        index * AVENUE.spacing -
          across +
          AVENUE.amplitude * Math.sin((along + offset) / AVENUE.period + index * 2),
        offset,
      ]),
  );
}

interface StreetLayerProps {
  projection: Projection;
  palette: MapPalette;
  /** Screen positions that must stay on land. The river passes south-east of them all. */
  landPoints: readonly ScreenPoint[];
}

/** Invented streets that pan and zoom with the map. */
export function StreetLayer({ projection, palette, landPoints }: StreetLayerProps): ReactNode {
  const { size, origin, zoom } = projection;
  // The grid is laid out anew at each whole zoom level, so blocks keep a legible size.
  const scale = 2 ** (zoom - Math.round(zoom));
  const radius = Math.hypot(size.width, size.height) / 2 / scale;
  const worldX = (size.width / 2 - origin.x) / scale;
  const worldY = (size.height / 2 - origin.y) / scale;
  const center = {
    x: worldX * Math.cos(GRID_ANGLE) + worldY * Math.sin(GRID_ANGLE),
    y: worldY * Math.cos(GRID_ANGLE) - worldX * Math.sin(GRID_ANGLE),
  };
  const avenues = [
    ...createAvenues(center.x, center.y, radius),
    ...createAvenues(center.y, center.x, radius).map((line) => line.map(([y, x]) => [x, y])),
  ];
  const [riverAnchor] = [...landPoints].sort(
    (first, second) => second.x + second.y - first.x - first.y,
  );

  const getBlockColor = (shade: number) => {
    if (shade < 0.06) return palette.park;
    return shade < 0.5 ? palette.block : palette.land;
  };

  return (
    <>
      <rect width="100%" height="100%" fill={palette.road} />
      <g
        transform={`translate(${size.width / 2} ${size.height / 2}) rotate(${GRID_ANGLE_DEGREES}) scale(${scale})`}
      >
        {createBlocks(center, radius).map(({ key, shade, ...frame }) => (
          <rect
            key={key}
            {...frame}
            height={BLOCK.height - BLOCK.gap}
            rx={3}
            fill={getBlockColor(shade)}
          />
        ))}
        {avenues.map((line, index) => (
          <polyline
            key={index}
            points={line.join(' ')}
            fill="none"
            stroke={palette.road}
            strokeWidth={AVENUE.width}
          />
        ))}
      </g>
      {riverAnchor && (
        <path
          d={`M-3000 900Q-1500 300-400 160Q-150 110 0 0T400-160Q1500-100 3000 600v${RIVER.width}H-3000z`}
          transform={`translate(${riverAnchor.x} ${riverAnchor.y}) rotate(-20) translate(70 ${RIVER.markerClearance})`}
          fill={palette.water}
          stroke={palette.road}
          strokeWidth={8}
        />
      )}
    </>
  );
}
