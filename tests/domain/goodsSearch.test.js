import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGoodsSearch } from '../../domain/stock/createGoodsSearch.js';

const searchGoods = createGoodsSearch(
  [
    { name: 'Iced tea' },
    { name: 'Tea egg' },
    { name: 'Craft lager' },
    { name: 'Café latte' },
    { name: 'Peanuts' },
    { name: 'Red Bull' },
    { name: 'Cola 330ml', barcode: '6901234500013' },
    { name: 'Cola 500ml' },
    { name: '青岛啤酒', pinyinInitials: 'qdpj' },
    { name: '康师傅冰红茶500ml', pinyinInitials: 'ksfbhc500ml' },
    { name: 'Квас' },
  ].map((goods) => ({ pinyinInitials: '', barcode: null, ...goods })),
);

for (const [description, searchText, expectedName] of [
  ['a prefix', 'pea', 'Peanuts'],
  ['a later word', 'lager', 'Craft lager'],
  ['words in another order', 'lager craft', 'Craft lager'],
  ['the start of a name before a later word', 'tea', 'Tea egg'],
  ['a wrong letter', 'peenuts', 'Peanuts'],
  ['a wrong letter in a short word', 'rad bull', 'Red Bull'],
  ['swapped letters', 'paenuts', 'Peanuts'],
  ['a name without its accent', 'cafe', 'Café latte'],
  ['an accent that the name lacks', 'péanuts', 'Peanuts'],
  ['a missing space', 'icedtea', 'Iced tea'],
  ['the middle of a word', 'nuts', 'Peanuts'],
  ['full-width letters', 'ＲＥＤ', 'Red Bull'],
  ['a size', 'cola 500', 'Cola 500ml'],
  ['a Chinese substring', '啤酒', '青岛啤酒'],
  ['a Chinese abbreviation', '青啤', '青岛啤酒'],
  ['Chinese with a size', '红茶500', '康师傅冰红茶500ml'],
  ['pinyin initials', 'qdpj', '青岛啤酒'],
  ['the initials of a Chinese substring', 'bhc', '康师傅冰红茶500ml'],
  ['another alphabet', 'ква', 'Квас'],
  ['a barcode', ' 6901234500013 ', 'Cola 330ml'],
]) {
  test(`search finds ${description}`, () => {
    assert.equal(searchGoods(searchText)[0]?.name, expectedName);
  });
}

for (const searchText of ['whisky', '?!', '6901234500014']) {
  test(`search finds nothing for "${searchText}"`, () => {
    assert.deepEqual(searchGoods(searchText), []);
  });
}
