import {parsePhoneNumberFromString} from 'libphonenumber-js/mobile';
import {z} from 'zod';
import type {SignInDestination} from '@domain/callables/signIn';
import {COUNTRY_SETTINGS} from '@domain/documents/campus';
import {OyenkoError} from '@domain/errors';

/** Returns an E.164 number or a lowercase e-mail address. Errors never include the address. */
export function normalizeDestination(destination: SignInDestination): string {
  if (destination.channel === 'email') {
    const address = destination.address.trim().toLowerCase();
    if (!z.email().safeParse(address).success) {
      throw new OyenkoError('invalidEmail', 'destination.address is not an e-mail address.');
    }
    return address;
  }
  const phoneNumber = parsePhoneNumberFromString(destination.address, destination.countryCode);
  if (
    !phoneNumber?.isValid() ||
    !phoneNumber.country ||
    !(phoneNumber.country in COUNTRY_SETTINGS)
  ) {
    throw new OyenkoError('invalidPhone', 'destination.address is not an NG or GH mobile number.');
  }
  return phoneNumber.number;
}
