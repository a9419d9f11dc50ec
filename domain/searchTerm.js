export const MAX_TERM_LENGTH = 16;

/** The form in which search terms are stored and looked up: no accents, case, spaces or punctuation. */
export function normalizeSearchTerm(text) {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return [...letters].slice(0, MAX_TERM_LENGTH).join('');
}

/** A term as a map key. The prefix keeps it from being empty or an inherited property such as `constructor`. */
export function toSearchKey(term) {
  return `_${term}`;
}

export function fromSearchKey(key) {
  return key.slice(1);
}
