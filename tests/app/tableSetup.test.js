import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';

async function openTableSetup() {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: '/table-setup' });
  return chain;
}

test('a row of tables appears in the list after saving', async () => {
  await openTableSetup();
  await pressButton('Add tables');
  await typeInto('Name starts with', 'S');
  await typeInto('Hourly rate', '88,50');
  await pressButton('Save tables');
  await pressButton('S6, ¥88.50 / h');
  await expectText('Table S6');
});

test('a label that is in use is explained beside its field', async () => {
  await openTableSetup();
  await pressButton('Add tables');
  await typeInto('First number', '1');
  await typeInto('Hourly rate', '60');
  await pressButton('Save tables');
  await expectText('There is already a table called T1.');
});

test('the footer of a form points to an error that may be out of view', async () => {
  await openTableSetup();
  await pressButton('Add tables');
  await pressButton('Save tables');
  await expectText('Check the fields marked in red.');
});

test('leaving a changed form asks first', async () => {
  await openTableSetup();
  await pressButton('Add tables');
  await typeInto('Hourly rate', '60');
  await pressButton('Back');
  await expectText('Discard your changes?');
});

test('a special rate is saved with its table type', async () => {
  const chain = await openTableSetup();
  await pressButton('Types and rates', 'radio');
  await pressButton('Add a table type');
  await typeInto('Name', 'Snooker');
  await pressButton('Add a special rate');
  await typeInto('Hourly rate', '120');
  await pressButton('Done');
  await expectText('19:00–02:00');
  await pressButton('Save');
  await expectText('1 special rate');
  const [tableType] = await chain.documents.list({ path: 'tableTypes' });
  expect(tableType.rateWindows).toEqual([
    { weekdays: [5, 6], startTime: '19:00', endTime: '02:00', rateCentsPerHour: 12000 },
  ]);
});

test('a special rate that overlaps another is refused in its own sheet', async () => {
  const chain = await createTestChain();
  const route = '/table-setup/type?weekdays=5&startTime=18:00&endTime=20:00&rate=45.00';
  await renderApp({ chain, actor: chain.manager, route });
  await pressButton('Add a special rate');
  await typeInto('Hourly rate', '120');
  await pressButton('Done');
  await expectText(/^Two special rates cover the same hours/);
});

test('a rate proposed by an insight is filled in', async () => {
  const chain = await createTestChain();
  const route = '/table-setup/type?weekdays=1,2&startTime=13:00&endTime=17:00&rate=45.00';
  await renderApp({ chain, actor: chain.manager, route });
  await expectText('13:00–17:00');
  await expectText('¥45.00 / h');
});
