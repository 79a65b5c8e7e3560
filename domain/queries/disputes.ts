import {disputePaths, type Dispute} from '../documents/dispute';
import type {QuerySpec} from '../querySpec';

/** Oldest first, because an open dispute can be holding someone's money. */
export function queryOpenDisputes(campusId: string): QuerySpec<Dispute> {
  return {
    collection: disputePaths.disputes,
    where: [
      ['campusId', '==', campusId],
      ['status', '==', 'open'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: 20,
  };
}
