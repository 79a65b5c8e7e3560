declare const documentType: unique symbol;

/** A Firestore document path, tagged with the type of its data. */
export type DocumentPath<T> = string & {readonly [documentType]?: {document: T}};

/** A Firestore collection path, tagged with the type of its documents. */
export type CollectionPath<T> = string & {readonly [documentType]?: {collection: T}};

export function getDocumentPath<T>(collection: CollectionPath<T>, id: string): DocumentPath<T> {
  return `${collection}/${id}`;
}
