const apiPort = Number(process.env.E2E_PORT ?? 8010);

export const API_URL = `http://127.0.0.1:${apiPort}`;
export const PREVIEW_PORT = apiPort + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const OUTPUT_DIRECTORY = `output/e2e-${apiPort}`;
export const BROWSER_TIME_ZONE = 'Europe/Berlin';

/** Each is `language-width` or `language-width-textPercent`, such as "de-320" or "en-390-130". */
export const SCREENSHOT_VARIANTS = process.env.E2E_VARIANTS?.split(',') ?? [];

export const SERVER_ENVIRONMENT = {
  API_HOST: '127.0.0.1',
  API_PORT: String(apiPort),
  DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/gatefold_e2e',
  REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://127.0.0.1:6379/2',
};
