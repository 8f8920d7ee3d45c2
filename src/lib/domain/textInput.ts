// Parsers for values as people type them. NFKC converts full-width digits and punctuation.

/** Counts code points, as the server does; `length` counts most emoji twice. */
export const countCharacters = (text: string): number =>
  Array.from(text.normalize('NFC')).length;

/** Parses "1200", "1,200", "1.200" and "1 200". Returns null for anything else, such as "1,5". */
export const parseInteger = (text: string): number | null => {
  const normalizedText = text.normalize('NFKC').trim();
  const isInteger = /^(\d+|[1-9]\d{0,2}([,.\s]\d{3})+)$/.test(normalizedText);
  return isInteger ? Number(normalizedText.replace(/\D/g, '')) : null;
};

/** Parses "3.75", "3,75" and ".5". Three decimals return null, because "1,250" is ambiguous. */
export const parseDecimal = (text: string): number | null => {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+(\.\d{0,2})?|\.\d{1,2})$/.test(normalizedText)
    ? Number(normalizedText)
    : null;
};

/** Parses a decimal with an optional "mm" unit. */
export const parseMillimeters = (text: string): number | null =>
  parseDecimal(text.normalize('NFKC').replace(/mm\s*$/i, ''));

/** Parses "2e5eaa", "#2E5EAA" and "#25a" to the form `#RRGGBB`. */
export const parseColorHex = (text: string): string | null => {
  const digits = text.normalize('NFKC').replace(/[\s#]/g, '').toUpperCase();
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};

export const extractDigits = (text: string): string =>
  text.normalize('NFKC').replace(/\D/g, '');
