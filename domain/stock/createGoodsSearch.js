import fuzzysort from 'fuzzysort';
import MiniSearch from 'minisearch';
import { normalizeBarcode } from './barcode.js';

const HAN_CHARACTER = /[\u3400-\u9fff]/;
const TOKEN = /[\u3400-\u9fff]+|\d+|(?:(?![\u3400-\u9fff])\p{L})+/gu;
const MIN_SUBSEQUENCE_SCORE = 0.3;
const MAX_SUBSEQUENCE_MATCHES = 50;
const NAME_START_BOOST = 2;

function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function splitTokens(text) {
  return foldText(text).match(TOKEN) ?? [];
}

function listSuffixes(text) {
  return [...text].map((_, index) => text.slice(index));
}

/** Chinese has no spaces, so each suffix is a term: a prefix search then finds any substring. */
function listIndexTerms(text, fieldName) {
  return splitTokens(text).flatMap((token) =>
    fieldName === 'pinyinInitials' || HAN_CHARACTER.test(token) ? listSuffixes(token) : token,
  );
}

/** Two swapped letters count as two edits. A number must match exactly. */
function getMaxEditDistance(term) {
  if (term.length < 3 || /^\d/.test(term)) return 0;
  return term.length < 5 ? 1 : 2;
}

/** Indexes `goods` and returns `searchGoods(searchText)`, which lists the matches, best first. */
export function createGoodsSearch(goods) {
  const goodsByBarcode = new Map(goods.map((item) => [item.barcode, item]));
  const entries = goods.map(({ name, pinyinInitials }, id) => {
    const foldedName = foldText(name);
    return { id, name, pinyinInitials, foldedName, preparedName: fuzzysort.prepare(foldedName) };
  });
  const index = new MiniSearch({
    fields: ['name', 'pinyinInitials'],
    tokenize: listIndexTerms,
    searchOptions: {
      tokenize: splitTokens,
      combineWith: 'AND',
      prefix: true,
      boostDocument: (id, term) => (entries[id].foldedName.startsWith(term) ? NAME_START_BOOST : 1),
    },
  });
  index.addAll(entries);

  const findByPrefix = (text) => index.search(text);
  const findWithTypos = (text) => index.search(text, { fuzzy: getMaxEditDistance });
  const findBySubsequence = (text) =>
    fuzzysort
      .go(foldText(text), entries, {
        key: 'preparedName',
        threshold: MIN_SUBSEQUENCE_SCORE,
        limit: MAX_SUBSEQUENCE_MATCHES,
      })
      .map((match) => match.obj);

  return function searchGoods(searchText) {
    const scannedGoods = goodsByBarcode.get(normalizeBarcode(searchText));
    if (scannedGoods) return [scannedGoods];
    for (const findMatches of [findByPrefix, findBySubsequence, findWithTypos]) {
      const matches = findMatches(searchText);
      if (matches.length > 0) return matches.map(({ id }) => goods[id]);
    }
    return [];
  };
}
