import fuzzysort from 'fuzzysort';
import MiniSearch from 'minisearch';
import { normalizeBarcode } from './barcode.js';

const HAN_CHARACTER = /[\u3400-\u9fff]/;
const TOKEN = /[\u3400-\u9fff]+|(?:(?![\u3400-\u9fff])[\p{L}\p{N}])+/gu;
const MIN_TYPO_TERM_LENGTH = 4;
const MIN_SUBSEQUENCE_SCORE = 0.3;

function foldText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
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

function getMaxEditDistance(term) {
  return term.length < MIN_TYPO_TERM_LENGTH || /^\d+$/.test(term) ? 0 : 1;
}

/** Indexes `goods` and returns `searchGoods(searchText)`, which lists the matches, best first. */
export function createGoodsSearch(goods) {
  const goodsByBarcode = new Map(goods.map((item) => [item.barcode, item]));
  const entries = goods.map((item, id) => ({ ...item, id, preparedName: fuzzysort.prepare(foldText(item.name)) }));
  const index = new MiniSearch({
    fields: ['name', 'pinyinInitials'],
    tokenize: listIndexTerms,
    searchOptions: { tokenize: splitTokens, combineWith: 'AND', prefix: true },
  });
  index.addAll(entries);

  return function searchGoods(searchText) {
    const scannedGoods = goodsByBarcode.get(normalizeBarcode(searchText));
    if (scannedGoods) return [scannedGoods];
    const matches = index.search(searchText, { fuzzy: getMaxEditDistance });
    if (matches.length > 0) return matches.map(({ id }) => goods[id]);
    return fuzzysort
      .go(foldText(searchText), entries, { key: 'preparedName', threshold: MIN_SUBSEQUENCE_SCORE })
      .map(({ obj }) => goods[obj.id]);
  };
}
