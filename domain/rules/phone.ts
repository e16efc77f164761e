const LONGEST_NATIONAL_NUMBER = 11;

/** No country's calling code is the start of another's. Those not listed here have three digits. */
const CALLING_CODE = /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})0*/;

export const digitsOf = (phone: string) => phone.replace(/\D/g, "");

/** Without the invisible marks and typographic dashes that come along from a phone's contacts. */
export const tidyPhone = (typed: string) =>
  typed
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/\s+/g, " ")
    .trim();

export const isPhone = (phone: string) =>
  /^\(?\+?[\d ().-]+$/.test(phone) && /^0*[1-9]\d{7,14}$/.test(digitsOf(phone));

/**
 * The same for every way of writing one number: with or without punctuation, a leading zero or the
 * country's code. The column `users.phone_key` is its twin.
 */
export function phoneKey(phone: string): string {
  const digits = digitsOf(phone).replace(/^0+/, "");
  const hasCountry = /^\(?(\+|00)/.test(phone) || digits.length > LONGEST_NATIONAL_NUMBER;
  return hasCountry ? digits.replace(CALLING_CODE, "") : digits;
}

export const callLink = (phone: string) => `tel:${phone.replace(/[^\d+]/g, "")}`;
