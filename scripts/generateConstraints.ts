/** Writes the length, range and pattern keywords of the API's schemas, which the app's forms reuse. */
import { readFileSync, writeFileSync } from 'node:fs';

interface JsonSchema {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

const KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
  'pattern',
];

/** Maps each value of `schemas`, and omits those that map to an empty object. */
function mapSchemas(
  schemas: Record<string, JsonSchema>,
  transform: (schema: JsonSchema) => object,
): object {
  const entries = Object.entries(schemas).map(
    ([name, schema]) => [name, transform(schema)] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractKeywords(property: JsonSchema): object {
  // A nullable property declares its keywords inside `anyOf`.
  const entries = [property, ...(property.anyOf ?? [])].flatMap(Object.entries);
  return Object.fromEntries(entries.filter(([keyword]) => KEYWORDS.includes(keyword)));
}

const { components } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const constraints = mapSchemas(components.schemas, (schema) =>
  mapSchemas(schema.properties ?? {}, extractKeywords),
);
writeFileSync('src/services/api/constraints.json', `${JSON.stringify(constraints, null, 2)}\n`);
