import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../domain/imports/importKinds.js';
import { readTable } from '../../server/imports/files/readTable.js';
import { buildMembersCsv, readSample } from '../support/importFixtures.js';

const MEMBERS_TEXT = iconv.decode(readSample('members-gbk.csv'), 'gbk');
const GOODS_CELLS = [
  ['Tea', '8.50'],
  ['Cola', '5'],
];
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

async function readCells(kind, content) {
  return (await readTable(kind, Buffer.from(content))).rows.map(({ cells }) => cells);
}

function assertFileRefused(content, reason) {
  return assert.rejects(readTable('members', Buffer.from(content)), { reason });
}

function buildWorkbook(rows) {
  return writeExcelFile(rows).toBuffer();
}

async function editSheet(rows, editXml) {
  const parts = unzipSync(await buildWorkbook(rows));
  return Buffer.from(zipSync({ ...parts, [SHEET_PATH]: strToU8(editXml(strFromU8(parts[SHEET_PATH]))) }));
}

test('the same CSV gives the same rows with and without a byte-order mark, in UTF-16 and in GBK', async () => {
  const encodings = [['utf8'], ['utf8', { addBOM: true }], ['utf16le', { addBOM: true }], ['gbk']];
  const tables = await Promise.all(
    encodings.map((encoding) => readTable('members', iconv.encode(MEMBERS_TEXT, ...encoding))),
  );
  assert.deepEqual(tables[0].rows[0].cells, ['测试会员甲', '138 0000 0001', '1,200.50', '200', '340']);
  for (const { headers, rows } of tables) assert.deepEqual([headers, rows], [tables[0].headers, tables[0].rows]);
});

test('a file too short to detect is read in the encoding that the user chose', async () => {
  const { rows } = await readTable('members', iconv.encode('Name,Phone\n张三,13800000001', 'gbk'), 'GB18030');
  assert.equal(rows[0].cells[0], '张三');
});

const CSV_FORMS = {
  semicolons: 'Name;Price\nTea;8.50\nCola;5',
  tabs: 'Name\tPrice\nTea\t8.50\nCola\t5',
  'mixed line ends': 'Name,Price\r\nTea,8.50\rCola,5\n',
  'a title with commas above the header': 'Drinks, snacks, cues\n\nName;Price\nTea;8.50\nCola;5',
  "a spreadsheet's separator hint": 'sep=;\nName;Price\nTea;8.50\nCola;5',
  'blank rows and a total': 'Name,Price\n\nTea,8.50\n,\nCola,5\nTotal,13.50',
  'spaces around quoted values': 'Name, Price\nTea, "8.50"\n Cola , 5',
  'text markers': 'Name,Price\nTea,="8.50"\nCola,\'5',
  'control and zero-width characters': 'Name,Price\n\u001b[32mTea\u001b[0m,8.50\nCola\u200b,5\u0007',
};
for (const [form, text] of Object.entries(CSV_FORMS)) {
  test(`a CSV file with ${form} gives the same rows`, async () => {
    assert.deepEqual(await readCells('goods', text), GOODS_CELLS);
  });
}

test("row numbers are a spreadsheet's, also after blank rows and a value with a line break", async () => {
  const { rows } = await readTable('goods', Buffer.from('Name,Price\n\n"Iced\ntea",8\nCola,5'));
  assert.deepEqual(
    rows.map(({ rowNumber }) => rowNumber),
    [3, 4],
  );
});

test('a file with unknown titles keeps its first full row as the header', async () => {
  const { headers } = await readTable('goods', Buffer.from('Liste\nArtikel;Preis\nTee;8'));
  assert.deepEqual(headers, ['Artikel', 'Preis']);
});

test('a quotation mark that is not closed is refused with its row', async () => {
  await assert.rejects(readTable('goods', Buffer.from('Name,Price\nTea,8\n"Cola,5\nBeer,9')), {
    reason: 'IMPORT_QUOTE_NOT_CLOSED',
    values: { rowNumber: 3 },
  });
});

test('a workbook keeps text codes whole and drops binary noise from numbers', async () => {
  const workbook = await buildWorkbook([
    ['Code', 'Amount'],
    ['001234567890', 59.9 - 4.19],
    [123456789012345, 5],
  ]);
  assert.deepEqual(await readCells('statement', workbook), [
    ['001234567890', '55.71'],
    ['123456789012345', '5'],
  ]);
});

test('a number too long for a spreadsheet reaches validation in scientific notation', async () => {
  const workbook = await buildWorkbook([
    ['Code', 'Amount'],
    [123456789012345000, 5],
  ]);
  assert.deepEqual(await readCells('statement', workbook), [['1.23457e+17', '5']]);
});

test('a workbook that declares its range as A1 is read in full', async () => {
  const workbook = await editSheet([['Name', 'Price'], ...GOODS_CELLS], (xml) =>
    xml.replace('<sheetData>', '<dimension ref="A1"/><sheetData>'),
  );
  assert.deepEqual(await readCells('goods', workbook), GOODS_CELLS);
});

test('an error cell of a workbook is read as its text, not as a blank', async () => {
  const workbook = await editSheet([['Name', 'Price']], (xml) =>
    xml.replace('</sheetData>', '<row r="2"><c r="A2"><v>7</v></c><c r="B2" t="e"><v>#REF!</v></c></row></sheetData>'),
  );
  assert.deepEqual(await readCells('goods', workbook), [['7', '#REF!']]);
});

test('of several sheets, the one with the expected columns is read', async () => {
  const workbook = await buildWorkbook([
    {
      sheet: 'Notes',
      data: [
        ['Exported on', 'Friday'],
        ['By', 'Wang Jing'],
      ],
    },
    { sheet: 'Goods', data: [['Name', 'Price'], ...GOODS_CELLS] },
  ]);
  assert.deepEqual(await readCells('goods', workbook), GOODS_CELLS);
});

test('a small workbook that expands hugely is refused', async () => {
  await assertFileRefused(
    zipSync({ [SHEET_PATH]: new Uint8Array(80 * 1024 * 1024) }, { level: 1 }),
    'IMPORT_FILE_EXPANDS',
  );
});

test('a workbook with one cell in the furthest corner is refused', async () => {
  const workbook = await editSheet(GOODS_CELLS, (xml) =>
    xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'),
  );
  await assertFileRefused(workbook, 'IMPORT_FILE_EXPANDS');
});

test('the row limit itself is accepted, and one row more is refused', async () => {
  assert.equal((await readCells('members', buildMembersCsv(MAX_ROW_COUNT))).length, MAX_ROW_COUNT);
  await assertFileRefused(buildMembersCsv(MAX_ROW_COUNT + 1), 'IMPORT_TOO_MANY_ROWS');
});

const REFUSED_FILES = [
  ['a file over the size limit', () => Buffer.alloc(MAX_FILE_BYTES + 1, 'a'), 'IMPORT_FILE_TOO_LARGE'],
  ['an empty file', () => '', 'IMPORT_FILE_EMPTY'],
  ['a header without rows', () => 'Name,Phone\n', 'IMPORT_FILE_EMPTY'],
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452000000010000', 'hex'), 'IMPORT_FILE_UNREADABLE'],
  ['an xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'IMPORT_FILE_IS_XLS'],
  ['an archive that is no workbook', () => zipSync({ 'notes.xml': strToU8('<a/>') }), 'IMPORT_FILE_UNREADABLE'],
  ['a truncated workbook', async () => (await buildWorkbook(GOODS_CELLS)).subarray(0, 400), 'IMPORT_FILE_UNREADABLE'],
  ['a row of 300 cells', () => `Name,Phone\n${'a,'.repeat(300)}`, 'IMPORT_TOO_MANY_COLUMNS'],
];
for (const [description, buildContent, reason] of REFUSED_FILES) {
  test(`${description} is refused with ${reason}`, async () => assertFileRefused(await buildContent(), reason));
}
