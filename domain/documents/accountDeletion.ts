import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';

/** The name that replaces a deleted user's name in the records of other users. */
export const DELETED_USER_NAME = 'Deleted user';

/** Server only. It exists from the deletion of the user document until all data is erased. */
export interface AccountDeletion {
  /** The deleted user's uid. */
  id: string;
  /** The erasure steps that have finished. The next run of the job continues after them. */
  completedStepCount: number;
  createdAt: EpochMs;
}

export const accountPaths = {
  deletions: 'accountDeletions' as CollectionPath<AccountDeletion>,
  deletion: (userId: string): DocumentPath<AccountDeletion> => `accountDeletions/${userId}`,
};
