/** Writes the server's city table, which the app uses until it has loaded a current one. */
import { readFileSync, writeFileSync } from 'node:fs';

const TABLE_PATH = `${import.meta.dirname}/../../api/sprava/core/cities.csv`;
const OUTPUT_PATH = `${import.meta.dirname}/../src/api/generatedCities.ts`;

function formatCity(line: string): string {
  const [ukName, enName, ...otherSpellings] = line.trim().split(',');
  return `  ${JSON.stringify({ ukName, enName, otherSpellings })},\n`;
}

const lines = readFileSync(TABLE_PATH, 'utf8').trim().split('\n');
writeFileSync(
  OUTPUT_PATH,
  '// Generated from api/sprava/core/cities.csv by `npm run generate:api`.\n' +
    `export const BUNDLED_CITIES = [\n${lines.map(formatCity).join('')}];\n`,
);
