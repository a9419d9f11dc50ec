import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { buildMembersCsv, readSample, uploadFile } from '../support/importFixtures';
import { addRedeemedVoucher } from '../support/voucherFixtures';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

async function chooseFile(chain, kind, content, size = content.length) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.csv', name: 'a.csv', size }] });
  File.mockImplementation(() => ({ base64: async () => Buffer.from(content).toString('base64') }));
  await renderApp({ chain, actor: chain.manager, route: `/imports?kind=${kind}` });
  await pressButton('Choose a file');
}

test('members go from a file through the preview into the chain', async () => {
  const chain = await createTestChain();
  await chooseFile(chain, 'members', readSample('members-gbk.csv'));
  await pressButton('Preview');
  await expectText('Phone number: The same as in row 2.');
  await pressButton('Import 2 rows');
  await expectText(/Opening balances of ¥1,200\.50/);
  await pressButton('Start the import');
  await expectText('The import has finished.');
  expect(await chain.documents.list({ path: 'members' })).toHaveLength(2);
});

test('a column that was not recognised is asked for and can be chosen', async () => {
  await chooseFile(await createTestChain(), 'goods', 'Name;Preis\nTee;8,50');
  await pressButton('Preview');
  await expectText('This is needed.');
  await pressButton('Price');
  await pressButton(/^B · Preis/);
  await pressButton('Preview');
  await expectText('¥8.50');
});

test('garbled text is read again in the encoding that the user chooses', async () => {
  const gbkName = Buffer.from('d5c5c8fd', 'hex');
  const content = Buffer.concat([Buffer.from('Phone,Name\n13800000001,'), gbkName]);
  await chooseFile(await createTestChain(), 'members', content);
  await pressButton(/Does the text look wrong/);
  await pressButton(/^Simplified Chinese/);
  await expectText('For example: 张三');
});

test("a statement's preview lists the voucher that it leaves out", async () => {
  const chain = await createTestChain();
  await addRedeemedVoucher(chain, '001234567890');
  await addRedeemedVoucher(chain, 'OMITTED');
  await chooseFile(chain, 'statement', readSample('statement-meituan.csv'));
  await pressButton('Preview');
  await pressButton('Not in the file');
  await expectText('OMITTED');
});

test('a file over the limit is refused before it is sent', async () => {
  await chooseFile(await createTestChain(), 'goods', '', 6 * 1024 * 1024);
  await expectText(/This file is over 5 MB/);
});

test('an unfinished import is offered on Me and can be carried on', async () => {
  const chain = await createTestChain();
  await chain.manager.execute('startImport', await uploadFile(chain, 'members', buildMembersCsv(3)));
  await renderApp({ chain, actor: chain.manager, route: '/me' });
  await pressButton(/^Importing members\.csv is paused at 0 of 3 rows/);
  await pressButton('Carry on');
  await expectText('No row had a problem');
});
