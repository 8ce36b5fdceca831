import { parsePhoneNumberFromString } from 'libphonenumber-js/min'

/** Returns the `tel:` URL of the first phone number in `phone`, or undefined if it has none. */
export function buildPhoneUrl(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone, 'US')?.getURI()
}
