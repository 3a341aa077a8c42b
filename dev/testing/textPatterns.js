/** A character class for the invisible direction marks that the app inserts into text. */
export const BIDI_MARK = '[\\u200e\\u200f\\u2066-\\u2069]';

export const escapeRegExp = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
