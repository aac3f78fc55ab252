import { readFileSync, statSync } from 'node:fs';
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

export function exportProductionBundles(): ProductionBundle[] {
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
      env: { EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, ...EXPO_ENVIRONMENT },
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
