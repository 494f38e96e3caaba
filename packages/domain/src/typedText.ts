// Direction marks and zero-width spaces come along with what is copied from a chat or a contact.
// The two joiners are not among them, since Indian scripts are spelled with those.
const HIDDEN_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const UNSEEN = new RegExp(`\\s|${HIDDEN_MARKS.source}`, 'g');

/** One line, with single spaces and nothing that cannot be seen. */
export const tidyLine = (typed: string): string =>
  typed.replace(HIDDEN_MARKS, '').replace(/\s+/g, ' ').trim().normalize();

export const withoutSpaces = (typed: string): string => typed.replace(UNSEEN, '').normalize();

/** Names match whole, ignoring case and spacing. */
export const matchKey = (text: string): string => withoutSpaces(text).toLowerCase();
