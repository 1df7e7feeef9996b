/** Writes the types of the socket payloads in openapi.json, which the endpoint generator skips. */
import { readFileSync, writeFileSync } from 'node:fs';

interface Schema {
  type?: string;
  $ref?: string;
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
}

const PAYLOAD_NAME = /(Request|Acknowledgement|Event)$/;
const REFERENCE_PREFIX = '#/components/schemas/';
const OPENAPI_PATH = `${import.meta.dirname}/../../api/openapi.json`;
const OUTPUT_PATH = `${import.meta.dirname}/../src/api/generatedSocketPayloads.ts`;

function formatType({ type = 'unknown', $ref, anyOf, properties, required }: Schema): string {
  if ($ref) return $ref.replace(REFERENCE_PREFIX, 'Api.');
  if (anyOf) return anyOf.map(formatType).join(' | ');
  if (!properties) return type === 'integer' ? 'number' : type;
  const fields = Object.entries(properties).map(
    ([name, schema]) => `  ${name}${required?.includes(name) ? '' : '?'}: ${formatType(schema)};\n`,
  );
  return `{\n${fields.join('')}}`;
}

const openApiText = readFileSync(OPENAPI_PATH, 'utf8');
const declarations = Object.entries<Schema>(JSON.parse(openApiText).components.schemas)
  // No route refers to a socket payload.
  .filter(
    ([name]) => PAYLOAD_NAME.test(name) && !openApiText.includes(`"${REFERENCE_PREFIX}${name}"`),
  )
  .map(([name, schema]) => `export type ${name} = ${formatType(schema)};\n`);

writeFileSync(
  OUTPUT_PATH,
  '// Generated from api/openapi.json by `npm run generate:api`.\n' +
    `import type * as Api from './generated';\n\n${declarations.join('')}`,
);
