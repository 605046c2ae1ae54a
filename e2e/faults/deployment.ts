import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { expect } from '@playwright/test';

import { API_URL, OUTPUT_DIRECTORY, PREVIEW_PORT } from '../support/environment';
import { Service } from './Service';

const PORTS = {
  controlApi: Number(new URL(API_URL).port),
  api: PREVIEW_PORT + 1,
  postgresql: PREVIEW_PORT + 2,
  redis: PREVIEW_PORT + 3,
};
const PYTHON = resolve('server/.venv/bin/python');
const LOG_DIRECTORY = `${OUTPUT_DIRECTORY}/fault-logs`;

/** The API process that the app calls. The test itself calls a second one, at API_URL. */
export const APP_API_URL = `http://127.0.0.1:${PORTS.api}`;

function runCommand(command: string, commandArguments: string[], options = {}): string {
  return execFileSync(command, commandArguments, { stdio: 'pipe', ...options })
    .toString()
    .trim();
}

/** Rejects with EADDRINUSE, so that the test never talks to a server that it did not start. */
async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/** PostgreSQL does not run as root, so root's cluster belongs to `nobody`. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const [uid, gid] = ['-u', '-g'].map((option) => Number(runCommand('id', [option, 'nobody'])));
  return { uid, gid };
}

function createPostgresql(dataDirectory: string): Service {
  const binaryDirectory = runCommand('pg_config', ['--bindir']);
  const spawnOptions = { ...getClusterOwner(), cwd: dataDirectory };
  const address = ['-h', '127.0.0.1', '-p', String(PORTS.postgresql)];
  chownSync(dataDirectory, spawnOptions.uid, spawnOptions.gid);
  const initdbArguments = ['--pgdata=.', '--username=postgres', '--auth=trust', '--no-sync'];
  runCommand(join(binaryDirectory, 'initdb'), initdbArguments, spawnOptions);
  return new Service({
    command: [join(binaryDirectory, 'postgres'), '-D', '.', '-k', dataDirectory, ...address],
    logPath: `${LOG_DIRECTORY}/postgresql.log`,
    spawnOptions,
    // An immediate shutdown: the next start goes through crash recovery.
    killSignal: 'SIGQUIT',
    checkReadiness: () => runCommand(join(binaryDirectory, 'pg_isready'), address),
  });
}

/** Without persistence, so a restart also loses every queued task. */
function createRedis(): Service {
  const port = String(PORTS.redis);
  return new Service({
    command: ['redis-server', '--bind', '127.0.0.1', '--port', port, '--save', ''],
    logPath: `${LOG_DIRECTORY}/redis.log`,
    spawnOptions: { cwd: LOG_DIRECTORY },
    checkReadiness: () => runCommand('redis-cli', ['-p', port, 'ping']),
  });
}

function getServerOptions(apiPort = PORTS.api) {
  const env = {
    ...process.env,
    API_HOST: '127.0.0.1',
    API_PORT: String(apiPort),
    DATABASE_URL: `postgresql://postgres@127.0.0.1:${PORTS.postgresql}/gatefold_faults`,
    REDIS_URL: `redis://127.0.0.1:${PORTS.redis}/0`,
  };
  return { cwd: 'server', env };
}

function createApi(port: number): Service {
  return new Service({
    command: [PYTHON, '-m', 'dev', 'api'],
    logPath: `${LOG_DIRECTORY}/api-${port}.log`,
    spawnOptions: getServerOptions(port),
    checkReadiness: async () =>
      expect((await fetch(`http://127.0.0.1:${port}/health`)).ok).toBe(true),
  });
}

function createWorker(): Service {
  return new Service({
    command: [PYTHON, '-m', 'dev', 'worker'],
    logPath: `${LOG_DIRECTORY}/worker.log`,
    spawnOptions: getServerOptions(),
  });
}

/** Runs `provide` with the test's own PostgreSQL cluster, Redis, worker and two API processes. */
export async function runDeployment(
  provide: (services: Record<string, Service>) => Promise<void>,
): Promise<void> {
  await Promise.all(Object.values(PORTS).map(assertPortIsFree));
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const dataDirectory = mkdtempSync(join(tmpdir(), 'gatefold-faults-'));
  const services = {
    postgresql: createPostgresql(dataDirectory),
    redis: createRedis(),
    api: createApi(PORTS.api),
    controlApi: createApi(PORTS.controlApi),
    worker: createWorker(),
  };
  try {
    await Promise.all([services.postgresql.start(), services.redis.start()]);
    runCommand(PYTHON, ['-m', 'dev', 'prepare'], getServerOptions());
    await Promise.all([services.api.start(), services.controlApi.start(), services.worker.start()]);
    await provide(services);
  } finally {
    await Promise.all(Object.values(services).map((service) => service.kill()));
    rmSync(dataDirectory, { recursive: true });
  }
}
