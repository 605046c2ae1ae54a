/** `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { PassThrough } from 'node:stream';

import { concurrently } from 'concurrently';

const PREVIEW_PORT = 8081;
const METRO_PORT = 8082;
const SERVER_COMMAND = 'poetry -C server run python -m dev';

if (existsSync('.env')) process.loadEnvFile('.env');

if (!existsSync('server/.venv')) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}

console.log('Preparing the database…');
const preparation = spawnSync(`${SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
if (preparation.status !== 0) process.exit(1);

const localApiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? localApiUrl;

console.log(`
  Preview     http://localhost:${PREVIEW_PORT}
  Test login  demo@example.com, code 123456
  API         ${localApiUrl}
  Metro       port ${METRO_PORT}, for a development build that calls ${phoneApiUrl}
`);

// Ctrl-C signals gunicorn's worker several times, and it then prints a harmless traceback.
const outputStream = new PassThrough();
outputStream.pipe(process.stdout);
process.once('SIGINT', () => {
  console.log('\nStopping…');
  outputStream.unpipe().resume();
});

const { result } = concurrently(
  [
    { name: 'api', command: `${SERVER_COMMAND} api --reload` },
    { name: 'worker', command: `${SERVER_COMMAND} worker` },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: localApiUrl, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], outputStream },
);

result.catch(() => {
  process.exitCode = 1;
});
