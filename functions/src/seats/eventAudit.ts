import type {UserAccount} from '@domain/documents/user';
import {writeAuditEntry} from '../audit/auditLog';
import type {StoreTransaction} from '../core/StoreTransaction';

export function auditEventChange(
  transaction: StoreTransaction,
  admin: UserAccount,
  details: {campusId: string; summary: string; subject: string},
): void {
  writeAuditEntry(transaction, admin, {
    ...details,
    category: 'event',
    subjectUserId: null,
    reason: null,
  });
}
