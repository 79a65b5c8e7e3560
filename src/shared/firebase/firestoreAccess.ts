import {
  collection,
  doc,
  orderBy,
  query,
  Timestamp,
  where,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import {OyenkoError} from '@domain/errors';
import {getActiveFilters, type QuerySpec} from '@domain/querySpec';
import {createTimestampCodec} from '@domain/timestampCodec';

const codec = createTimestampCodec(Timestamp);

export function encodeDocument(data: object): DocumentData {
  return codec.encode(data) as DocumentData;
}

export function decodeSnapshot<T>(snapshot: DocumentSnapshot): T | null {
  return (codec.decode(snapshot.data({serverTimestamps: 'estimate'})) ?? null) as T | null;
}

/** Builds `spec` without its limit. */
export function buildQuery<T>(firestore: Firestore, spec: QuerySpec<T>): Query {
  return query(
    collection(firestore, spec.collection),
    ...getActiveFilters(spec).map(([field, operator, value]) =>
      where(field, operator, codec.encode(value, field)),
    ),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
  );
}

/** A random id that needs no connection. Hermes has no `crypto.randomUUID`. */
export function createId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}

export function convertFirestoreError(error: FirestoreError): OyenkoError {
  if (error.code === 'permission-denied') {
    return new OyenkoError('permissionDenied', error.message);
  }
  return new OyenkoError(error.code === 'unavailable' ? 'offline' : 'internal', error.message);
}
