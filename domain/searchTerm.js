export const MAX_TERM_LENGTH = 16;

/** The form in which search terms are stored and looked up: no accents, case, spaces or punctuation. */
export function normalizeSearchTerm(text) {
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return [...letters].slice(0, MAX_TERM_LENGTH).join('');
}
