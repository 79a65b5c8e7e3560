import {
  createFieldError,
  validateCampusCenter,
  validateCampusDetails,
  validateTariff,
  type CampusDetails,
} from '@domain/campusRules';
import {campusPaths, COUNTRY_SETTINGS, type Campus} from '@domain/documents/campus';
import type {OyenkoError} from '@domain/errors';
import {queryAnyCampusWallet, queryCampusesNamed} from '@domain/queries/admin';
import type {StoreTransaction} from '../core/StoreTransaction';

export function throwFirstError([error]: OyenkoError[]): void {
  if (error) {
    throw error;
  }
}

export async function assertCampusNameUnused(
  transaction: StoreTransaction,
  {id, name}: Pick<Campus, 'id' | 'name'>,
): Promise<void> {
  const namesakes = await transaction.query(queryCampusesNamed(name));
  if (namesakes.some(campus => campus.id !== id)) {
    throw createFieldError('campusNameTaken', 'name', name, 'is used by another campus');
  }
}

/** Validates and stores a campus. Its country sets the currency and the time zone. */
export async function writeCampus(
  transaction: StoreTransaction,
  fields: CampusDetails & Pick<Campus, 'id' | 'tariff' | 'landmarksVersion'>,
): Promise<Campus> {
  const {id, countryCode} = fields;
  const {currency, timeZone} = COUNTRY_SETTINGS[countryCode];
  const previous = await transaction.get(campusPaths.campus(id));
  const isCurrencyChanged = previous !== null && previous.currency !== currency;
  if (isCurrencyChanged && (await transaction.query(queryAnyCampusWallet(id))).length > 0) {
    const reason = `would change the currency of campus ${id}, which has ${previous.currency} wallets`;
    throw createFieldError('currencyLocked', 'countryCode', countryCode, reason);
  }
  throwFirstError([
    ...validateCampusDetails(fields),
    ...validateCampusCenter(fields.center, countryCode),
    ...validateTariff(fields.tariff, currency),
  ]);
  const campus = {...fields, currency, timeZone, updatedAt: transaction.now};
  transaction.set(campusPaths.campus(id), campus);
  return campus;
}
