import { spawnSync, type ChildProcess, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Expo then needs no network and no account. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `command` to completion, and exits if it fails. */
export function runCommand(command: string, args: string[], options?: SpawnSyncOptions): void {
  const { error, status, signal } = spawnSync(command, args, { stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) {
    exitWithError(`${path.basename(command)} ${args.join(' ')} exited with ${status ?? signal}.`);
  }
}

/** Resolves to the exit code, which is 0 for a process that was asked to stop. */
export function waitForExit(child: ChildProcess): Promise<number> {
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('close', (code, signal) =>
      resolve(code ?? (STOP_SIGNALS.some((stopSignal) => stopSignal === signal) ? 0 : 1)),
    );
  });
}

/** This process outlives the signal, so that it can wait for the cleanup of `child`. */
export function forwardStopSignals(child: ChildProcess): void {
  for (const signal of STOP_SIGNALS) process.on(signal, () => child.kill('SIGTERM'));
}
