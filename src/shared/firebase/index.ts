export {convertFirestoreError, createId, decodeSnapshot, encodeDocument} from './firestoreAccess';
export {RETRYABLE_ERROR_CODES, type ServerClient} from './ServerClient';
export {useAction, useRequestId, type Action} from './useAction';
export {useDocument, useQuery, type PagedResource, type Resource} from './useResource';
export {useServerData} from './useServerData';
