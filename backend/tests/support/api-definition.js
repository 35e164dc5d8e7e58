import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

const definition = YAML.parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
const ajv = addFormats(new Ajv({ strict: false }));
const validatorBySchema = new Map();

function assertMatchesSchema(schema, value) {
  if (!validatorBySchema.has(schema)) {
    validatorBySchema.set(schema, ajv.compile({ ...schema, components: definition.components }));
  }
  const validate = validatorBySchema.get(schema);
  if (!validate(value)) {
    const problems = ajv.errorsText(validate.errors);
    throw new Error(`${JSON.stringify(value)} violates openapi.yaml: ${problems}`);
  }
}

export const assertPushMessage = (message) =>
  assertMatchesSchema(definition.components.schemas.PushMessage, message);

/** Checks a response's status and body. A status that is not listed must be an Error. */
export function assertDocumentedResponse(method, apiPath, response) {
  const operation = definition.paths[apiPath.split('?')[0]]?.[method];
  let expected = operation?.responses[response.status];
  if (!expected && response.status < 400) {
    throw new Error(`openapi.yaml lists no status ${response.status} for ${method} ${apiPath}.`);
  }
  expected ??= definition.components.responses.Error;
  if (expected.$ref) expected = definition.components.responses[expected.$ref.split('/').at(-1)];

  const schema = expected.content?.['application/json'].schema;
  if (schema && method !== 'head') assertMatchesSchema(schema, response.body);
}
