import { screen } from '@testing-library/react-native';
import { getMonthlySummaryPath } from '../../domain/paths.js';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { arrangeFinishedMonth } from '../support/insightFixtures';

async function openSplit(roleName) {
  const chain = await createTestChain();
  await arrangeFinishedMonth(chain);
  await renderApp({ chain, actor: chain[roleName], route: '/insights' });
  if (roleName === 'owner') await pressButton(/^Riverside/);
  await pressButton('Split');
  await expectText('December 2026: ¥1,000.01');
  return chain;
}

test('generating insights leaves the revenue figures unchanged and records nothing', async () => {
  const chain = await openSplit('owner');
  const summaryPath = getMonthlySummaryPath(chain.storeId, '2026-12');
  const expectedSummary = await chain.documents.get(summaryPath);
  await pressButton('Regenerate');
  await expectText('Insights are up to date');
  await expectText('Advisory');
  expect(await chain.documents.get(summaryPath)).toEqual(expectedSummary);
  expect(await chain.documents.list({ path: 'distributions' })).toEqual([]);
});

test('applying a split records it', async () => {
  const chain = await openSplit('owner');
  await pressButton('Apply split');
  await expectText('Record a split of ¥1,000.01?');
  await pressButton('Apply');
  await expectText('Applied 8 Jan');
  expect(await chain.documents.list({ path: 'distributions' })).toMatchObject([
    { month: '2026-12', amount: '1000.01' },
  ]);
});

test('a manager sees the split and cannot apply it', async () => {
  await openSplit('manager');
  expect(screen.queryByRole('button', { name: 'Apply split' })).toBeNull();
});
