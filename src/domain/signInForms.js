// Finds the address and the code in what the angler types or pastes into the sign-in screens.
import { emailSchema, SIGN_IN_CODE_LENGTH } from './signIn';
import { normalizeNumberText } from './text';

/** Zero-width and direction marks, which come along when text is copied from a message or a contact. */
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const NAMED_ADDRESS_PATTERN = /<([^<>]+)>$/;
const NUMBER_PATTERNS = [/\d+/g, /\d+(?:[\s-]+\d+)*/g];
const INVALID_EDIT_MESSAGE = `The code is ${SIGN_IN_CODE_LENGTH} digits. Type or paste it from the email.`;

const cleanPastedText = (text) => text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim();
const cleanCodeText = (text) => normalizeNumberText(cleanPastedText(text));

/** Returns `{ email, issues }` for a typed address, or for a pasted "Name <address>" or "mailto:address". */
export function parseEmailForm(values) {
  const text = cleanPastedText(values.email);
  const address = (text.match(NAMED_ADDRESS_PATTERN)?.[1] ?? text).replace(/^mailto:/i, '');
  const { data, error } = emailSchema.safeParse(address);
  return { email: data, issues: error ? [{ path: 'email', message: error.issues[0].message }] : [] };
}

/** Returns the code in text, such as "123 456" or "Your code is 123456.", or null unless there is exactly one. */
function findSignInCode(text) {
  const numbers = NUMBER_PATTERNS.flatMap((pattern) => cleanCodeText(text).match(pattern) ?? []);
  const codes = new Set(
    numbers.map((number) => number.replace(/\D/g, '')).filter((digits) => digits.length === SIGN_IN_CODE_LENGTH),
  );
  return codes.size === 1 ? [...codes][0] : null;
}

/**
 * Returns the code field's `{ digits, error }` after an edit. A pasted code replaces the previous digits, and so does
 * a digit typed into a full field.
 * @param {string} previousDigits
 * @param {string} text the field's text after the edit
 */
export function parseCodeEdit(previousDigits, text) {
  const addedText = text.startsWith(previousDigits) ? text.slice(previousDigits.length) : text;
  const keptText = previousDigits.length === SIGN_IN_CODE_LENGTH ? addedText : text;
  const digits = findSignInCode(addedText) ?? cleanCodeText(keptText).replace(/[\s-]/g, '');
  const isValid = /^\d*$/.test(digits) && digits.length <= SIGN_IN_CODE_LENGTH;
  return isValid ? { digits, error: null } : { digits: previousDigits, error: INVALID_EDIT_MESSAGE };
}
