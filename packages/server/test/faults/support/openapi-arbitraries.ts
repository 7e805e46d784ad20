// Generates requests from the schemas in openapi.json.
import { readFileSync } from 'node:fs';
import fc from 'fast-check';

interface Schema {
  $ref?: string;
  oneOf?: Schema[];
  enum?: string[];
  type?: string;
  format?: string;
  pattern?: string;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  maxItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

interface OperationObject {
  parameters?: { name: string; in: 'path' | 'query'; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
  responses: Record<string, unknown>;
}

export interface Operation extends OperationObject {
  method: string;
  path: string;
}

interface GeneratedRequest {
  /** The path with its query. */
  target: string;
  body?: string;
}

/** Valid values by field name, for what a schema cannot express, such as an existing id. */
export type KnownValues = Record<string, string[] | undefined>;

interface Options {
  knownValues: KnownValues;
  /** Whether any value may be replaced by one that ignores its schema. */
  isMutated: boolean;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync('openapi.json', 'utf8'));

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    }))
);

export const ERROR_CODES = document.components.schemas.ErrorCode?.enum;

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.constantFrom<unknown>(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      'a\r\nb',
      '\u202e',
      "'; --",
      '%',
      '\\',
    ],
    ...['__proto__', 'constructor', '9'.repeat(64), 'é'.repeat(500)],
    ...[-1, 0, 0.5, 256, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}]
  )
);

function createStringArbitrary(schema: Schema): fc.Arbitrary<string> {
  const { format, pattern, minLength, maxLength } = schema;
  if (format === 'uuid') return fc.uuid();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'binary', minLength, maxLength, size: 'max' });
}

function createValidArbitrary(
  name: string,
  schema: Schema,
  options: Options
): fc.Arbitrary<unknown> {
  const createChild = (child: Schema, childName = name) =>
    createArbitrary(childName, child, options);
  const knownValues = options.knownValues[name];
  if (knownValues) return fc.constantFrom(...knownValues);
  if (schema.$ref)
    return createChild(
      document.components.schemas[schema.$ref.split('/').pop()!]!
    );
  if (schema.oneOf)
    return fc.oneof(...schema.oneOf.map(option => createChild(option)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch (schema.type) {
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'string':
      return createStringArbitrary(schema);
    case 'array':
      return fc.array(createChild(schema.items!), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'object': {
      const properties = Object.entries(schema.properties ?? {}).map(
        ([key, property]) => [key, createChild(property, key)] as const
      );
      return fc.record(Object.fromEntries(properties), {
        requiredKeys: options.isMutated ? undefined : (schema.required ?? []),
      });
    }
    default:
      throw new Error(`No arbitrary for ${name}: ${JSON.stringify(schema)}`);
  }
}

function createArbitrary(
  name: string,
  schema: Schema,
  options: Options
): fc.Arbitrary<unknown> {
  const validArbitrary = createValidArbitrary(name, schema, options);
  return options.isMutated
    ? fc.oneof({ arbitrary: validArbitrary, weight: 5 }, anyValue)
    : validArbitrary;
}

function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  // encodeURIComponent throws on a lone surrogate, which UTF-8 encoding replaces.
  return encodeURIComponent(Buffer.from(text).toString());
}

function buildTarget(
  path: string,
  parameters: Record<string, unknown>
): string {
  const query = Object.entries(parameters)
    .filter(([name]) => !path.includes(`{${name}}`))
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const filledPath = path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeParameter(parameters[name])
  );
  return `${filledPath}?${query.join('&')}`;
}

/** Half of the requests follow their schemas, so that they reach the handler. */
export function createRequestArbitrary(
  { path, parameters = [], requestBody }: Operation,
  knownValues: KnownValues
): fc.Arbitrary<GeneratedRequest> {
  const bodySchema = requestBody?.content['application/json'].schema;
  const requiredKeys = parameters
    .filter(parameter => parameter.in === 'path')
    .map(({ name }) => name);

  const variants = [false, true].map(isMutated => {
    const options = { knownValues, isMutated };
    const parameterArbitraries = parameters.map(
      ({ name, schema }) =>
        [name, createArbitrary(name, schema, options)] as const
    );
    return fc.record({
      target: fc
        .record(Object.fromEntries(parameterArbitraries), { requiredKeys })
        .map(values => buildTarget(path, values)),
      body: bodySchema
        ? createArbitrary('body', bodySchema, options).map(body =>
            JSON.stringify(body)
          )
        : fc.constant(undefined),
    });
  });
  return fc.oneof(...variants);
}
