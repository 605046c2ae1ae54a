import type { Page, Route } from '@playwright/test';

import { API_URL } from './environment';

/** Aborts every API request. Unlike `setOffline`, it lets the preview load its own files. */
export async function disconnectServer(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

/** Returns a route handler that merges `changes` into the JSON of the real response. */
export function overrideResponse(changes: object) {
  return async (route: Route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  };
}

/** Returns a route handler that responds with the API error `code`. */
export function respondWithError(status: number, code: string) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return (route: Route) => route.fulfill({ status, headers, json: { code, message: '' } });
}
