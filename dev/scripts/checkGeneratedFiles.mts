/** Fails if `npm run generate:api` changes a generated file. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'api/openapi.json',
  'app/src/api/generated.ts',
  'app/src/api/generatedCities.ts',
  'app/src/api/generatedLimits.ts',
  'app/src/api/generatedSocketPayloads.ts',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api', { stdio: ['ignore', 'ignore', 'inherit'] });
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (outdatedPaths.length > 0) {
  console.error(`Outdated and now regenerated; commit them: ${outdatedPaths.join(', ')}`);
  process.exit(1);
}
