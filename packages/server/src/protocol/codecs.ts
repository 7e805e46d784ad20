// Generic zod codecs between a text field and its value. Each validates in
// both directions, so a value can never add a separator to a text.
import { z } from 'zod';

type FieldCodec<Value> = z.ZodType<Value, string>;

type FieldCodecs<Value> = { [Key in keyof Value]: FieldCodec<Value[Key]> };

const EMPTY_LIST = '-';

export function createIntegerCodec(
  minimum: number,
  maximum: number
): FieldCodec<number> {
  return z.codec(z.string().regex(/^\d+$/), z.int().min(minimum).max(maximum), {
    decode: Number,
    encode: String,
  });
}

/** Maps each key of `codes` to its short code. */
export function createEnumCodec<Value extends string>(
  codes: Record<Value, string>
): FieldCodec<Value> {
  const values = Object.keys(codes) as Value[];
  return z.codec(
    z.string(),
    z.custom<Value>(value => values.includes(value as Value)),
    {
      decode: code => values.find(value => codes[value] === code) as Value,
      encode: value => codes[value],
    }
  );
}

/** Maps `null` to an empty field. */
export function createNullableCodec<Value>(
  codec: FieldCodec<Value>
): FieldCodec<Value | null> {
  return z.codec(z.string(), codec.nullable(), {
    decode: text => (text === '' ? null : text),
    encode: text => text ?? '',
  });
}

export function createListCodec<Item>(
  itemCodec: FieldCodec<Item>,
  maximumLength: number
): FieldCodec<Item[]> {
  return z.codec(z.string(), z.array(itemCodec).max(maximumLength), {
    decode: text => (text === EMPTY_LIST ? [] : text.split(',')),
    encode: items => (items.length === 0 ? EMPTY_LIST : items.join(',')),
  });
}

/** Joins the fields with commas, in the key order of `codecs`. */
export function createRecordCodec<Value>(
  codecs: FieldCodecs<Value>
): FieldCodec<Value> {
  const fieldPatterns = Object.keys(codecs).map(() => '([^,]*)');
  return createPatternCodec(
    codecs,
    new RegExp(`^${fieldPatterns.join(',')}$`),
    ','
  );
}

/** Joins the fields with `separator`. `pattern` has one capture group per key of `codecs`. */
export function createPatternCodec<Value>(
  codecs: FieldCodecs<Value>,
  pattern: RegExp,
  separator = ''
): FieldCodec<Value> {
  const keys = Object.keys(codecs);
  const recordSchema = z.object(codecs as z.ZodRawShape) as z.ZodType<
    Value,
    Record<string, string | undefined>
  >;
  return z.codec(z.string().regex(pattern), recordSchema, {
    decode: text => {
      const groups = pattern.exec(text);
      return Object.fromEntries(
        keys.map((key, index) => [key, groups?.[index + 1]])
      );
    },
    encode: record => keys.map(key => record[key]).join(separator),
  });
}
