/** The part of Firestore's `Timestamp` class that the Admin SDK and the client SDK share. */
interface TimestampClass {
  new (seconds: number, nanoseconds: number): {toMillis(): number};
  fromMillis(milliseconds: number): unknown;
}

export interface TimestampCodec {
  /** Converts the numbers in `…At` fields, at any depth of `value`, to timestamps. */
  encode(value: unknown, fieldName?: string): unknown;
  /** Converts the timestamps at any depth of `value` to epoch milliseconds. */
  decode(value: unknown): unknown;
}

function mapChildren(value: unknown, mapChild: (child: unknown, key: string) => unknown): unknown {
  if (Array.isArray(value)) {
    return value.map(child => mapChild(child, ''));
  }
  const isPlainObject = typeof value === 'object' && value?.constructor?.name === 'Object';
  return isPlainObject
    ? Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapChild(child, key)]))
    : value;
}

/**
 * Code handles times as numbers, which survive JSON in callables and AsyncStorage. Firestore stores
 * them as timestamps, which rules and TTL policies require.
 */
export function createTimestampCodec(Timestamp: TimestampClass): TimestampCodec {
  function encode(value: unknown, fieldName = ''): unknown {
    return typeof value === 'number' && fieldName.endsWith('At')
      ? Timestamp.fromMillis(value)
      : mapChildren(value, encode);
  }
  function decode(value: unknown): unknown {
    return value instanceof Timestamp ? value.toMillis() : mapChildren(value, decode);
  }
  return {encode, decode};
}
