import { useMemo } from 'react';
import { createGoodsSearch } from '../../domain/stock/createGoodsSearch.js';

const searchesByGoods = new WeakMap();

function getGoodsSearch(goods) {
  if (!searchesByGoods.has(goods)) searchesByGoods.set(goods, createGoodsSearch(goods));
  return searchesByGoods.get(goods);
}

/** The matches, best first, or all of `goods` for blank text. Each `goods` array is indexed once, on its first search. */
export function useGoodsSearch(goods, searchText) {
  return useMemo(() => (searchText.trim() ? getGoodsSearch(goods)(searchText) : goods), [goods, searchText]);
}
