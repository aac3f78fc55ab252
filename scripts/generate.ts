/** Writes the generated files. With `--check`, fails when that changes any of them. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  BACKEND_DIRECTORY,
  getNodeToolPath,
  getPythonToolPath,
  MOBILE_DIRECTORY,
  ROOT_DIRECTORY,
} from './lib/paths';
import { exitWithError, runCommand } from './lib/processes';

const CONTRACT_PATHS = [
  path.join(BACKEND_DIRECTORY, 'openapi.json'),
  path.join(MOBILE_DIRECTORY, 'assets/topics.json'),
];
const CLIENT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'src/services/api/generated');

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const filePaths = [...CONTRACT_PATHS.filter(existsSync), ...clientPaths];
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

function generateFiles(): void {
  runCommand(getPythonToolPath('python'), ['-m', 'dev.export_contracts'], {
    cwd: BACKEND_DIRECTORY,
  });
  runCommand(getNodeToolPath('openapi-ts'), ['--no-log-file'], { cwd: MOBILE_DIRECTORY });
}

function checkDrift(): void {
  const before = readGeneratedFiles();
  generateFiles();
  const after = readGeneratedFiles();
  const changedPaths = [...new Set([...before.keys(), ...after.keys()])]
    .filter((filePath) => before.get(filePath) !== after.get(filePath))
    .map((filePath) => path.relative(ROOT_DIRECTORY, filePath));
  if (changedPaths.length > 0) {
    exitWithError(`These files were stale and are now regenerated: ${changedPaths.join(', ')}`);
  }
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
if (options.check) checkDrift();
else generateFiles();
