import fc from 'fast-check';
import {z} from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface RequestField {
  /** Dotted, as in a validation message. */
  path: string;
  schema: JsonSchema;
  /** A request with `value` in this field, and a value of the right type in every other. */
  createRequest(value: unknown): unknown;
}

const OVERSIZED_LENGTH = 100_000;
const VALUES_BY_TYPE = {
  string: fc.string(),
  number: fc.double({noNaN: true, noDefaultInfinity: true}),
  boolean: fc.boolean(),
  null: fc.constant(null),
  array: fc.array(fc.jsonValue({maxDepth: 1})),
  object: fc.dictionary(fc.string(), fc.jsonValue({maxDepth: 1})),
};

function listVariants(schema: JsonSchema): JsonSchema[] {
  const variants = schema.anyOf ?? schema.oneOf;
  return variants ? variants.flatMap(listVariants) : [schema];
}

function listTypes(schema: JsonSchema) {
  return listVariants(schema)
    .flatMap(({type}) => type)
    .map(type => (type === 'integer' ? 'number' : type));
}

function listProperties(schema: JsonSchema) {
  return Object.entries(schema.properties ?? {}) as [string, JsonSchema][];
}

function createExample(schema: JsonSchema): unknown {
  const variant = listVariants(schema)[0]!;
  if (variant.type === 'object') {
    const entries = listProperties(variant).map(([name, child]) => [name, createExample(child)]);
    return Object.fromEntries(entries);
  }
  const examples = {string: '1234', number: 1, boolean: true, null: null, array: []};
  return variant.const ?? variant.enum?.[0] ?? examples[listTypes(variant)[0] as 'string'];
}

function listNestedFields(parent: RequestField): RequestField[] {
  return listVariants(parent.schema).flatMap(variant =>
    listProperties(variant).flatMap(([name, schema]) => {
      const field = {
        path: parent.path === '' ? name : `${parent.path}.${name}`,
        schema,
        createRequest: (value: unknown) =>
          parent.createRequest({...(createExample(variant) as object), [name]: value}),
      };
      return [field, ...listNestedFields(field)];
    }),
  );
}

/** Every field of a callable's request, at any depth. */
export function listRequestFields(requestSchema: z.ZodType): RequestField[] {
  const schema = z.toJSONSchema(requestSchema, {io: 'input'});
  return listNestedFields({path: '', schema, createRequest: value => value});
}

export function generateWrongType({schema}: RequestField): fc.Arbitrary<unknown> {
  const allowedTypes: unknown[] = listTypes(schema);
  const entries = Object.entries(VALUES_BY_TYPE).filter(([type]) => !allowedTypes.includes(type));
  return fc.oneof(...entries.map(([, values]) => values));
}

/** Null for a field that has no length. */
export function generateOversized({schema}: RequestField): fc.Arbitrary<unknown> | null {
  const types = listTypes(schema);
  const length = Math.max(OVERSIZED_LENGTH, (schema.maxLength ?? 0) + 1);
  const characters = fc.constantFrom('a', '7', 'ẹ');
  if (types.includes('array')) {
    return characters.map(character => Array(length / 100).fill(character));
  }
  return types.includes('string') ? characters.map(character => character.repeat(length)) : null;
}
