import { hash } from 'node:crypto';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getNodeToolPath, MOBILE_DIRECTORY } from './paths';
import { EXPO_ENVIRONMENT, runCommand } from './processes';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const PLACEHOLDER_API_URL = 'https://api.saygist.invalid';
const BYTES_PER_MEGABYTE = 1_000_000;

/** The Hermes compiler has no Linux build for Arm. */
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

export interface ProductionBundle {
  platform: (typeof PLATFORMS)[number];
  megabytes: number;
  /** The modules in the source map, as absolute paths from the repository's root. */
  sourcePaths: string[];
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

/** Metro caches a module with `apiUrl` inlined, but its cache key does not include that value. */
function createCacheDirectory(apiUrl: string): string {
  const directory = path.join(tmpdir(), `saygist-${hash('sha256', apiUrl).slice(0, 8)}`);
  mkdirSync(directory, { recursive: true });
  return directory;
}

export function exportProductionBundles(): ProductionBundle[] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || PLACEHOLDER_API_URL;
  runCommand(
    getNodeToolPath('expo'),
    [
      'export',
      '--source-maps',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: apiUrl,
        TMPDIR: createCacheDirectory(apiUrl),
      },
    },
  );
  const { fileMetadata } = readJson<{
    fileMetadata: Record<ProductionBundle['platform'], { bundle: string }>;
  }>('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle } = fileMetadata[platform];
    return {
      platform,
      megabytes: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / BYTES_PER_MEGABYTE,
      sourcePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    };
  });
}
