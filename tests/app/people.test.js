import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import {
  openCashShift,
  recordPunchAt,
  requestLeaveDates,
  saveBasePay,
  setHallTime,
  settleCoachedTable,
  settleSale,
} from '../support/peopleFixtures';

async function renderAsOwner(chain, route) {
  await renderApp({ chain, actor: chain.owner, route });
  await pressButton(/^Riverside/);
}

test('clocking in on Me starts a shift, and clocking out ends it', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.coach, route: '/me' });
  await pressButton('Clock in');
  await expectText('On shift');
  await pressButton('Clock out');
  await expectText('Off shift');
  expect(await chain.documents.list({ path: 'punches' })).toHaveLength(2);
});

test('a leave request is listed as waiting', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.coach, route: '/attendance' });
  await pressButton('Request leave');
  await pressButton('Unpaid leave');
  await typeInto('Reason', 'Moving house');
  await pressButton('Send request');
  await expectText('Request sent for approval');
  await pressButton('Requests', 'radio');
  expect(await screen.findByRole('button', { name: 'Unpaid leave, Sat 9 Jan' })).toHaveTextContent(/Waiting/);
});

test('an overlapping leave is explained beside its date', async () => {
  const chain = await createTestChain();
  await requestLeaveDates(chain, '2027-01-09', '2027-01-10');
  await renderApp({ chain, actor: chain.coach, route: '/attendance' });
  await pressButton('Request leave');
  await typeInto('Reason', 'Moving house');
  await pressButton('Send request');
  await expectText('You already have leave on 9 Jan.');
});

test("the manager opens a staff member's records from a missed punch", async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await setHallTime(chain, '2027-01-09 12:00');
  await renderApp({ chain, actor: chain.manager, route: '/team-attendance' });
  await pressButton('Lin Feng, Fri 8 Jan · In at 14:00, no clock-out');
  await expectText('In at 14:00, no clock-out');
});

test('a coach sees their commission and the services behind it', async () => {
  const chain = await createTestChain();
  await chain.owner.execute('saveCommissionRule', { basis: 'service_revenue', rate: '30' });
  await settleCoachedTable(chain, 30);
  await renderApp({ chain, actor: chain.coach, route: '/my-pay' });
  const [entry] = await chain.documents.list({ path: 'ledgerEntries' });
  await expectText(`30% of ¥${entry.lines.find((line) => line.kind === 'coach').amount}`);
  await pressButton(/^1 service/);
  await expectText('Riverside · T1');
});

test('base pay appears in the settings after saving', async () => {
  const chain = await createTestChain();
  await renderAsOwner(chain, `/pay-settings/${chain.cashier.id}`);
  await pressButton('Set base pay');
  await pressButton('The hour');
  await typeInto('Pay per hour', '26,50');
  await pressButton('Save');
  await expectText('¥26.50 an hour');
});

test('the owner resolves an unpaired punch and finalises the month', async () => {
  const chain = await createTestChain();
  await saveBasePay(chain, chain.coach, 'monthly', '4000', '2027-01-01');
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await setHallTime(chain, '2027-02-02 12:00');
  await renderAsOwner(chain, '/payroll');
  await pressButton('Previous month');
  await expectText('Resolve 1 unpaired punch before finalising.');
  await pressButton(/no clock-out/);
  await pressButton('Dismiss punch', 'radio');
  await typeInto('Reason', 'Day off');
  await pressButton('Save');
  await pressButton('Finalise January 2027');
  await expectText('Finalise ¥4,000.00?');
  await pressButton('Finalise');
  await expectText('Finalised 2 Feb');
});

test('a manager who opens the payroll link sees no pay', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: `/payroll/${chain.coach.id}` });
  await expectText('No permission');
});

test('the expected cash is shown only after the count', async () => {
  const chain = await createTestChain();
  await openCashShift(chain, '200');
  await settleSale(chain, '47.00');
  await renderApp({ chain, actor: chain.cashier, route: '/cash-shift' });
  await pressButton('Pay out');
  await typeInto('Amount', '12');
  await typeInto('Reason', 'Ice');
  await pressButton('Pay out ¥12.00');
  await expectText('Ice');
  await pressButton('Count and hand over');
  await typeInto('Cash in the drawer', '230');
  expect(screen.queryByText(/235\.00|47\.00/)).toBeNull();
  await pressButton('End shift with ¥230.00');
  await expectText('¥235.00');
  await expectText('¥5.00 short');
});
