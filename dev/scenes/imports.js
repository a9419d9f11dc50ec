import { queryReceivableVouchers } from '../../domain/queries/vouchers.js';
import { loginToEmptyChain, pressButton } from '../scripts/support/sceneSteps.js';

const GOODS_TEXT =
  'Name,Category,Price,Member price\nLemon tea,Drinks,9,8\nCue repair,Cues,variable,\nGlove,Cues,10,11';

async function chooseFile(page, name, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file', { exact: true }),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function previewFile(page, name, text) {
  await chooseFile(page, name, text);
  await pressButton(page, 'Preview', { exact: true });
  await page.getByRole('button', { name: /^Import \d/ }).waitFor();
}

async function previewStatement(page, { documents, stores }) {
  const vouchers = await documents.list(queryReceivableVouchers({ storeId: stores.riverside.id, platform: 'meituan' }));
  const rows = vouchers.slice(2).map(({ id, settleValue }, index) => `${id},${index === 0 ? '30.00' : settleValue}`);
  await previewFile(
    page,
    'meituan-january.csv',
    ['券号,商家应得', ...rows, '1.23457E+17,55.71', '880012345678,41.85'].join('\n'),
  );
}

async function importMembers(page, memberCount) {
  const rows = Array.from({ length: memberCount }, (_, index) => `Guest ${index + 1},${15000000000 + index}`);
  await previewFile(page, 'members.csv', ['Name,Phone', 'Zhao Min,1380', ...rows].join('\n'));
  await pressButton(page, /^Import \d/);
  await pressButton(page, 'Start the import', { exact: true });
}

async function interruptImport(page) {
  await page.route('**/baize-executeCommand', (route) =>
    route.request().postData()?.includes('importNextBatch') ? route.abort() : route.continue(),
  );
  await importMembers(page, 450);
  await page.getByRole('button', { name: 'Carry on', exact: true }).waitFor();
}

const members = { login: loginToEmptyChain, route: '/imports?kind=members' };
const goods = { login: 'manager', route: '/imports?kind=goods' };

export const scenes = [
  { name: 'imports-start', ...goods },
  {
    name: 'imports-file-error',
    ...goods,
    async prepare(page) {
      await chooseFile(page, 'empty.csv', 'Name,Price');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'imports-columns',
    ...goods,
    async prepare(page) {
      await chooseFile(page, 'price-list.csv', GOODS_TEXT);
      await page.getByText('Check the columns').waitFor();
    },
  },
  { name: 'imports-preview', ...goods, prepare: (page) => previewFile(page, 'price-list.csv', GOODS_TEXT) },
  { name: 'imports-statement', login: 'manager', route: '/imports?kind=statement', prepare: previewStatement },
  {
    name: 'imports-done',
    ...members,
    async prepare(page) {
      await importMembers(page, 2);
      await page.getByText('The import has finished.').waitFor();
    },
  },
  {
    name: 'imports-progress-error',
    ...members,
    prepare: interruptImport,
  },
  {
    name: 'imports-unfinished',
    ...members,
    async prepare(page) {
      await interruptImport(page);
      await pressButton(page, 'Back');
      await page.getByText(/is paused at/).waitFor();
    },
  },
  {
    name: 'imports-stop',
    ...members,
    async prepare(page) {
      await interruptImport(page);
      await pressButton(page, 'Stop');
    },
  },
];
