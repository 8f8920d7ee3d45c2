// Writes server/openapi.json, then the app's endpoints and field limits.
// With --check, it fails if one of them was out of date.
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';

import {exitIfVenvIsMissing, PYTHON, SERVER_DIRECTORY} from './environment';

interface JsonSchema {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const OPENAPI_PATH = 'server/openapi.json';
const ENDPOINTS_PATH = 'src/lib/api/generated.ts';
const LIMITS_PATH = 'src/lib/api/generatedLimits.ts';
const GENERATED_PATHS = [OPENAPI_PATH, ENDPOINTS_PATH, LIMITS_PATH];
const LIMIT_KEYWORDS = [
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'maxItems',
];

// A nullable field keeps its limits in the first `anyOf` alternative.
const getFieldLimits = (field: JsonSchema): object =>
  pick({...field, ...field.anyOf?.[0]}, LIMIT_KEYWORDS);

const getSchemaLimits = (schema: JsonSchema): object =>
  omitBy(mapValues(schema.properties, getFieldLimits), isEmpty);

const writeLimits = (): void => {
  const schemas: Record<string, JsonSchema> = JSON.parse(
    readFileSync(OPENAPI_PATH, 'utf8'),
  ).components.schemas;
  const limits = omitBy(mapValues(schemas, getSchemaLimits), isEmpty);

  writeFileSync(
    LIMITS_PATH,
    `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`.\nexport const limits = ${JSON.stringify(limits)};`,
  );
};

const readGeneratedFiles = (): string =>
  GENERATED_PATHS.map(filePath => readFileSync(filePath, 'utf8')).join();

exitIfVenvIsMissing();
const previousContents = readGeneratedFiles();
execFileSync(PYTHON, ['-m', 'purlbook.openapi_export', 'openapi.json'], {
  cwd: SERVER_DIRECTORY,
});
execFileSync('rtk-query-codegen-openapi', ['openapi.config.js']);
writeLimits();
execFileSync('prettier', ['--write', ENDPOINTS_PATH, LIMITS_PATH]);

if (
  process.argv.includes('--check') &&
  readGeneratedFiles() !== previousContents
) {
  console.error(
    `The generated API files were out of date and are now rewritten: commit ${GENERATED_PATHS.join(', ')}.`,
  );
  process.exit(1);
}
