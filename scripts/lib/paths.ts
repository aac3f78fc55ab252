import { existsSync } from 'node:fs';
import path from 'node:path';
import { exitWithError } from './processes';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const DEV_APP_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dev');

export function getNodeToolPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

/** Exits with the install command when the virtual environment lacks the tool. */
export function getPythonToolPath(name: string): string {
  const toolPath = path.join(BACKEND_DIRECTORY, '.venv/bin', name);
  if (!existsSync(toolPath)) {
    exitWithError(`backend/.venv/bin/${name} is missing. Run: poetry -P backend install`);
  }
  return toolPath;
}
