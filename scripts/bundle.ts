/** Exports the production bundles, and fails when one contains development or test code. */
import { exitWithError } from './lib/processes';
import { exportProductionBundles } from './lib/productionBundles';

const ENTRY_PATH = '/mobile/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/mobile\/(dev|test|e2e|bench)\//;

for (const { platform, megabytes, sourcePaths } of exportProductionBundles()) {
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sourcePaths.length} modules`);
  // A change in the format of the paths would otherwise disable the next check unnoticed.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    exitWithError(`The ${platform} source map does not list ${ENTRY_PATH}.`);
  }
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    exitWithError(`The ${platform} bundle has development code: ${developmentPaths.join(', ')}`);
  }
}
