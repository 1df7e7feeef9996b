/** Writes the length and range limits of the request schemas in openapi.json, for the forms. */
import { readFileSync, writeFileSync } from 'node:fs';

interface Schema {
  properties?: Record<string, Schema>;
  anyOf?: Schema[];
  items?: Schema;
}

const LIMIT_KEYWORD = /^(min|max|exclusiveMin)/;
const OPENAPI_PATH = `${import.meta.dirname}/../../api/openapi.json`;
const OUTPUT_PATH = `${import.meta.dirname}/../src/api/generatedLimits.ts`;

function extractLimits(schema: Schema): object {
  // A nullable field is `anyOf: [type, null]`.
  const valueSchema = schema.anyOf?.[0] ?? schema;
  const limits = Object.entries(valueSchema).filter(([keyword]) => LIMIT_KEYWORD.test(keyword));
  const children = valueSchema.items ? { items: valueSchema.items } : valueSchema.properties;
  return { ...Object.fromEntries(limits), ...extractNamedLimits(children ?? {}) };
}

function extractNamedLimits(schemas: Record<string, Schema>): object {
  return Object.fromEntries(
    Object.entries(schemas)
      .map(([name, schema]) => [name, extractLimits(schema)] as const)
      .filter(([, limits]) => Object.keys(limits).length > 0),
  );
}

const { schemas } = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8')).components;
writeFileSync(
  OUTPUT_PATH,
  '// Generated from api/openapi.json by `npm run generate:api`.\n' +
    `export const API_LIMITS = ${JSON.stringify(extractNamedLimits(schemas), null, 2)} as const;\n`,
);
