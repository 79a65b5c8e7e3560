import {Timestamp, type DocumentData, type Firestore, type Query} from 'firebase-admin/firestore';
import {OyenkoError} from '@domain/errors';
import {getActiveFilters, type QuerySpec} from '@domain/querySpec';
import {createTimestampCodec} from '@domain/timestampCodec';

const codec = createTimestampCodec(Timestamp);

export function encodeDocument(data: unknown): DocumentData {
  return codec.encode(data) as DocumentData;
}

export function decodeDocument<T>(data: DocumentData | undefined): T | null {
  return data === undefined ? null : (codec.decode(data) as T);
}

export function requireDocument<T>(data: T | null, path: string): T {
  if (data === null) {
    throw new OyenkoError('notFound', `Document ${path} does not exist.`);
  }
  return data;
}

/** Builds `spec` without its limit. */
export function buildQuery<T>(firestore: Firestore, spec: QuerySpec<T>): Query {
  let query: Query = firestore.collection(spec.collection);
  for (const [field, operator, value] of getActiveFilters(spec)) {
    query = query.where(field, operator, codec.encode(value, field));
  }
  return spec.orderBy ? query.orderBy(...spec.orderBy) : query;
}
