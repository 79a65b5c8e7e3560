import type {CollectionPath} from '../paths';
import type {EpochMs} from '../time';

export interface AuditEntry {
  id: string;
  campusId: string;
  adminId: string;
  adminName: string;
  category: 'user' | 'campus' | 'event' | 'dispute' | 'money' | 'role';
  /** Shown in the audit log, such as `Approved a driver`. */
  summary: string;
  /** The name of the user, landmark or booking that the action concerned. */
  subject: string;
  /** The user whose personal data `subject` contains; account deletion erases it. */
  subjectUserId: string | null;
  reason: string | null;
  createdAt: EpochMs;
}

export const auditPaths = {entries: 'auditLog' as CollectionPath<AuditEntry>};
