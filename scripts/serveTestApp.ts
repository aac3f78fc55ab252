/** Exports the web build of the dev entry and serves it on a free port, for the end-to-end tests. */
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { DEV_APP_DIRECTORY, getNodeToolPath } from './lib/paths';
import { EXPO_ENVIRONMENT, runCommand } from './lib/processes';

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

// `single` serves the app at any path, such as the redirect of a social sign-in.
const server = createServer(sirv(outputDirectory, { single: true }));
server.listen(0, '127.0.0.1', () => {
  console.log(`Serving the app at http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
