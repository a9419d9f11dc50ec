import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { commands } from '../../server/operations.js';

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** `[key, text]` pairs. Chinese has one plural form, so the English singular is left out. */
function loadMessages(language) {
  const directory = new URL(`../../lib/i18n/locales/${language}/`, import.meta.url);
  return fs
    .readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .flatMap((name) => flattenMessages(JSON.parse(fs.readFileSync(new URL(name, directory), 'utf8'))))
    .filter(([key]) => !key.endsWith('_one'));
}

const englishMessages = loadMessages('en');
const englishKeys = englishMessages.map(([key]) => key);
const chineseMessages = new Map(loadMessages('zh'));

test('both languages have the same keys', () =>
  assert.deepEqual([...chineseMessages.keys()].sort(), [...new Set(englishKeys)].sort()));

test('no key is defined in two bundles', () =>
  assert.deepEqual(
    englishKeys.filter((key, index) => englishKeys.indexOf(key) !== index),
    [],
  ));

test('a translation uses no value that the English text lacks', () => {
  const mismatches = englishMessages.filter(([key, text]) =>
    chineseMessages
      .get(key)
      .match(/{{\w+}}/g)
      ?.some((placeholder) => !text.includes(placeholder)),
  );
  assert.deepEqual(mismatches, []);
});

test('every command has a label for the audit log', () => {
  assert.deepEqual(
    Object.keys(commands).filter((name) => !englishKeys.includes(`commands.${name}`)),
    [],
  );
});
