import { getDailyClosePath } from '../../domain/closing/paths.js';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { setHallTime } from '../support/hallTime';
import { holdSale, settleSale } from '../support/saleFixtures';
import { addGoods } from '../support/sessionFixtures';

const DATE = '2027-01-08';

async function createSettledDay() {
  const chain = await createTestChain();
  return { chain, ...(await settleSale(chain, '200.00', 'mobile')) };
}

async function createClosedDay() {
  const day = await createSettledDay();
  await day.chain.manager.execute('closeDay', { storeId: day.chain.storeId, date: DATE });
  return day;
}

test('after the manager closes the day, changing one of its bills is refused on screen', async () => {
  const { chain, sessionId } = await createSettledDay();
  await setHallTime(chain, '2027-01-09 11:00');
  const app = await renderApp({ chain, actor: chain.manager, route: '/daily-close' });
  await pressButton('Close Fri 8 Jan');
  await pressButton('Close with ¥200.00 revenue');
  await expectText('Fri 8 Jan is closed');

  await app.restart({ route: `/bill/${sessionId}` });
  await pressButton('More actions');
  await pressButton(/^Reverse this bill/);
  await typeInto('Reason', 'Wrong goods');
  await pressButton('Reverse ¥200.00');
  await expectText('8 Jan is closed. Only the owner can reopen it.');
  expect(await chain.documents.get(`sessions/${sessionId}`)).toMatchObject({ status: 'settled' });
});

test("a direct call that edits a closed session's lines is refused", async () => {
  const { chain, sessionId, goodsId } = await createClosedDay();
  await expect(addGoods(chain, sessionId, { goodsId })).rejects.toMatchObject({ reason: 'DAY_CLOSED' });
  expect((await chain.documents.get(`sessions/${sessionId}`)).lines).toHaveLength(1);
});

test('closing today says where later sales go and which bills carry over', async () => {
  const { chain } = await createSettledDay();
  await holdSale(chain, '45.00');
  await renderApp({ chain, actor: chain.manager, route: '/daily-close' });
  await expectText('¥45.00');
  await pressButton('Close Fri 8 Jan');
  await expectText("The day isn't over. Sales from now on count toward Sat 9 Jan.");
  await expectText('1 unpaid bill carries over and can be paid later.');
});

test("the printed close compares mobile payments with the provider's total", async () => {
  const { chain } = await createSettledDay();
  const { services } = await renderApp({ chain, actor: chain.manager, route: '/daily-close' });
  await pressButton('Close Fri 8 Jan');
  await typeInto("Total in your payment provider's app", '195');
  await typeInto('Note', 'Terminal <2> was offline');
  await pressButton('Close with ¥200.00 revenue');
  await pressButton('Print');
  const [{ html }] = services.documentService.printHtml.mock.lastCall;
  expect(html).toContain('¥5.00 short');
  expect(html).toContain('Terminal &lt;2&gt; was offline');
});

test('the owner reopens the day with a reason', async () => {
  const { chain } = await createClosedDay();
  await renderApp({ chain, actor: chain.owner, route: '/daily-close' });
  await pressButton(/^Riverside/);
  await pressButton('Reopen');
  await typeInto('Reason', 'Wrong bill');
  await pressButton('Reopen day');
  await expectText(/^Reopened by Zhou Wei.*Wrong bill$/);
  expect(await chain.documents.get(getDailyClosePath(chain.storeId, DATE))).toBeNull();
});
