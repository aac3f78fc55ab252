/** Exports the web build of the dev entry and serves it on a free port, for the end-to-end tests. */
import { spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DEV_APP_DIRECTORY, getNodeToolPath, getPythonToolPath } from './lib/paths';
import { EXPO_ENVIRONMENT, forwardStopSignals, runCommand, waitForExit } from './lib/processes';

// Expo refuses an output directory outside the project.
const distDirectory = path.join(DEV_APP_DIRECTORY, 'dist');
mkdirSync(distDirectory, { recursive: true });
const outputDirectory = mkdtempSync(path.join(distDirectory, 'test-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

runCommand(
  getNodeToolPath('expo'),
  ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
  { cwd: DEV_APP_DIRECTORY, env: EXPO_ENVIRONMENT },
);

// Its stderr is only an access log.
const server = spawn(
  getPythonToolPath('python'),
  ['-u', '-m', 'http.server', '--bind', '127.0.0.1', '0'],
  { cwd: outputDirectory, stdio: ['ignore', 'inherit', 'ignore'] },
);
forwardStopSignals(server);
process.exit(await waitForExit(server));
