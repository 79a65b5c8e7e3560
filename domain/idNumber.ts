import type {Campus} from './documents/campus';
import type {UserRole} from './documents/user';

export const MAX_ID_NUMBER_LENGTH = 40;

/**
 * Returns the campus's form of a typed matric number or staff ID, or null when no form matches.
 * Spaces, dashes and slashes are interchangeable, so `xyz 2023 999` yields `XYZ/2023/999`.
 */
export function parseIdNumber(
  text: string,
  role: Exclude<UserRole, 'guest'>,
  campus: Pick<Campus, 'idRegex' | 'staffIdRegex'>,
): string | null {
  const typedId = text.trim().toUpperCase();
  if (typedId.length > MAX_ID_NUMBER_LENGTH) {
    return null;
  }
  const pattern = new RegExp(`^(?:${role === 'student' ? campus.idRegex : campus.staffIdRegex})$`);
  const parts = typedId.split(/[\s/\\.\-–—]+/).filter(part => part !== '');
  const candidates = [typedId, parts.join('/'), parts.join('-'), parts.join('')];
  return candidates.find(candidate => pattern.test(candidate)) ?? null;
}

/** A key that is equal for every spelling of one ID, used to detect duplicates. */
export function toIdNumberKey(idNumber: string): string {
  return idNumber.replace(/[^A-Z0-9]/g, '');
}
