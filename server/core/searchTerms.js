import { pinyin } from 'pinyin-pro';
import { MAX_TERM_LENGTH, normalizeSearchTerm } from '../../domain/searchTerm.js';

const HAN_CHARACTER = /\p{Script=Han}/u;

/** First letters of the pinyin of a Chinese name, or '' for other text. */
export function getPinyinInitials(text, options = {}) {
  if (!HAN_CHARACTER.test(text)) return '';
  return normalizeSearchTerm(pinyin(text, { pattern: 'first', toneType: 'none', separator: '', ...options }));
}

function listPrefixes(text) {
  const characters = [...normalizeSearchTerm(text)].slice(0, MAX_TERM_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

function listSearchableParts(text) {
  if (!HAN_CHARACTER.test(text)) return [text, ...text.split(/\s+/)];
  const suffixes = [...text].map((_, index, characters) => characters.slice(index).join(''));
  return [...suffixes, getPinyinInitials(text), getPinyinInitials(text, { surname: 'head' })];
}

/** Terms for an `array-contains` search: prefixes of each text and word, Chinese substrings and pinyin initials. */
export function buildSearchTerms(texts) {
  return [...new Set(texts.filter(Boolean).flatMap(listSearchableParts).flatMap(listPrefixes))];
}
