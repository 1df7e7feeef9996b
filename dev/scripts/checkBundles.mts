/** Fails if an exported production bundle contains a module from dev/ or a test. */
import { globSync, readFileSync } from 'node:fs';

const PLATFORM_COUNT = 2;
const DEVELOPMENT_SOURCE = /(^|\/)(dev|test-support)\/|\.test\.tsx?$/;

const sourceMapPaths = globSync('app/dist/**/*.hbc.map');
if (sourceMapPaths.length !== PLATFORM_COUNT) {
  throw new Error(
    `Expected ${PLATFORM_COUNT} source maps in app/dist, found ${sourceMapPaths.length}`,
  );
}

for (const path of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(path, 'utf8'));
  const developmentSources = sources.filter(
    (source) => !source.includes('node_modules/') && DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(`${path} contains development code: ${developmentSources.join(', ')}`);
  }
}
