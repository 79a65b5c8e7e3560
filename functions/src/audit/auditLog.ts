import {randomUUID} from 'node:crypto';
import {auditPaths, type AuditEntry} from '@domain/documents/audit';
import {OyenkoError} from '@domain/errors';
import {getDocumentPath} from '@domain/paths';
import type {StoreTransaction} from '../core/StoreTransaction';

export type AuditDetails = Omit<AuditEntry, 'id' | 'adminId' | 'adminName' | 'createdAt'>;

/** The author of entries that an operator script writes. */
export const OPERATOR = {id: 'operator', name: 'Operator'};

export function writeAuditEntry(
  transaction: StoreTransaction,
  admin: {id: string; name: string},
  details: AuditDetails,
): void {
  const id = randomUUID();
  transaction.set(getDocumentPath(auditPaths.entries, id), {
    ...details,
    id,
    adminId: admin.id,
    adminName: admin.name,
    createdAt: transaction.now,
  });
}

/** The admin check covers `request.campusId`; this ties the action's target to that campus. */
export function assertInCampus(target: {id: string; campusId: string}, campusId: string): void {
  if (target.campusId !== campusId) {
    throw new OyenkoError(
      'permissionDenied',
      `Document ${target.id} is not in campus ${campusId}.`,
    );
  }
}
