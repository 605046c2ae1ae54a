import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';

import { expect } from '@playwright/test';

const START_TIMEOUT_MS = 180_000;

interface ServiceOptions {
  command: string[];
  logPath: string;
  spawnOptions?: SpawnOptions;
  /** The signal that ends the process without a clean shutdown. */
  killSignal?: NodeJS.Signals;
  /** Throws until the service answers. */
  checkReadiness?: () => unknown;
}

/** A server process that a test can kill and start again. */
export class Service {
  private process: ChildProcess | undefined;

  constructor(private readonly options: ServiceOptions) {}

  async start(): Promise<void> {
    const { command, logPath, spawnOptions, checkReadiness = () => {} } = this.options;
    const log = openSync(logPath, 'a');
    // `detached` gives the process a group of its own, so that `kill` reaches its children.
    this.process = spawn(command[0], command.slice(1), {
      ...spawnOptions,
      detached: true,
      stdio: ['ignore', log, log],
    });
    closeSync(log);
    await expect(checkReadiness, `readiness; see ${logPath}`).toPass({ timeout: START_TIMEOUT_MS });
  }

  async kill(): Promise<void> {
    if (!this.isRunning) return;
    const exit = once(this.process, 'exit');
    process.kill(-this.process.pid, this.options.killSignal ?? 'SIGKILL');
    await exit;
  }

  get isRunning(): boolean {
    return this.process?.exitCode === null && this.process.signalCode === null;
  }
}
