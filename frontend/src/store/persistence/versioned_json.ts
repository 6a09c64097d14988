import * as v from 'valibot';

/** The version of every persisted value. Any schema change but a new field with a default raises it. */
const FORMAT_VERSION = 1;

export function serializeVersioned(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns undefined if `text` is not JSON, has another format version or fails `schema`. */
export function parseVersioned<Value>(
  text: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), value: schema });
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  return result.success ? result.output.value : undefined;
}
