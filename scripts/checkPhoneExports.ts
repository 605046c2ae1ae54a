/** Exports the Android and iOS bundles, and fails if one holds a stand-in or exceeds the size limit. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/phone';
/** Without an address the entry point throws, and the minifier removes the code after the throw. */
const API_URL = 'https://api.gatefold.example';
const SIZE_LIMIT_BYTES = 9_000_000;
const PLATFORMS = ['android', 'ios'] as const;
const FORBIDDEN_SOURCE = /^\/(dev|e2e|src\/testing)\/|__tests__|node_modules\/react-native-web\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function listSources(platform: Platform): string[] {
  const bundleDirectory = path.join('_expo/static/js', platform);
  return readdirSync(path.join(OUTPUT_DIRECTORY, bundleDirectory))
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => readJson<{ sources: string[] }>(`${bundleDirectory}/${fileName}`).sources,
    );
}

function readFileMetadata(platform: Platform): ExportMetadata['fileMetadata'][Platform] {
  return readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
}

function measureBytes(platform: Platform): number {
  const { bundle, assets } = readFileMetadata(platform);
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...filePaths]
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((total, size) => total + size, 0);
}

function checkExport(platform: Platform): void {
  const sources = listSources(platform);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`The ${platform} source map lacks /App.tsx, so its paths cannot be checked.`);
  }
  const bundle = readFileSync(path.join(OUTPUT_DIRECTORY, readFileMetadata(platform).bundle));
  if (!bundle.includes(API_URL)) {
    throw new Error(`The ${platform} bundle lacks EXPO_PUBLIC_API_URL=${API_URL}.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  const byteCount = measureBytes(platform);
  if (byteCount > SIZE_LIMIT_BYTES) {
    throw new Error(
      `The ${platform} export is ${byteCount} bytes; the limit is ${SIZE_LIMIT_BYTES}.`,
    );
  }
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets, no stand-in`,
  );
}

// --clear: Metro's cache keeps the EXPO_PUBLIC_ values of an earlier export.
execFileSync('expo', ['export', '--clear', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
  stdio: 'inherit',
});
PLATFORMS.forEach(checkExport);
