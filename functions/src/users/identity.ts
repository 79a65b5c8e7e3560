import type {Campus} from '@domain/documents/campus';
import type {UserAccount, UserRole} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {parseIdNumber, toIdNumberKey} from '@domain/idNumber';
import {toSearchKey} from '@domain/text';
import type {EpochMs} from '@domain/time';

export type IdFields = Pick<
  UserAccount,
  'role' | 'idNumber' | 'idNumberKey' | 'idStatus' | 'idSubmittedAt' | 'idRejectionReason'
>;

const MAX_PREFIX_LENGTH = 20;

/** Validates a typed ID against the campus's pattern and returns the user fields that store it. */
export function buildIdFields(
  campus: Campus,
  role: UserRole,
  typedId: string | null,
  now: EpochMs,
): IdFields {
  const fields = {role, idRejectionReason: null};
  if (role === 'guest') {
    return {...fields, idNumber: null, idNumberKey: null, idStatus: 'none', idSubmittedAt: null};
  }
  const idNumber = parseIdNumber(typedId ?? '', role, campus);
  if (idNumber === null) {
    throw new OyenkoError('invalidIdNumber', `idNumber is no ${role} ID of campus ${campus.id}.`);
  }
  const idNumberKey = toIdNumberKey(idNumber);
  return {...fields, idNumber, idNumberKey, idStatus: 'pending', idSubmittedAt: now};
}

export function buildSearchKeys(name: string, idNumberKey: string | null): string[] {
  const keys = new Set(idNumberKey === null ? [] : [idNumberKey.toLowerCase()]);
  for (const word of toSearchKey(name).split(' ')) {
    for (let length = 1; length <= Math.min(word.length, MAX_PREFIX_LENGTH); length++) {
      keys.add(word.slice(0, length));
    }
  }
  return [...keys];
}
