import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { recordPunchAt, recordShift } from '../support/attendanceFixtures';
import { setHallTime } from '../support/hallTime';
import { saveBasePay, settleCoachedTable } from '../support/payrollFixtures';

async function renderAsOwner(chain, route) {
  await renderApp({ chain, actor: chain.owner, route });
  await pressButton(/^Riverside/);
}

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

test('finalising warns of someone who worked without base pay', async () => {
  const chain = await createTestChain();
  await recordShift(chain, '2027-01-08 14:00', '2027-01-08 18:00');
  await setHallTime(chain, '2027-02-02 12:00');
  await renderAsOwner(chain, '/payroll');
  await pressButton('Previous month');
  await pressButton('Finalise January 2027');
  await expectText(/^Lin Feng worked but has no base pay/);
});

test('a manager who opens the payroll link sees no pay', async () => {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: `/payroll/${chain.coach.id}` });
  await expectText('No permission');
});

test('an unpaired punch shows the time of its own store, whichever store is selected', async () => {
  const chain = await createTestChain({ store: { timezone: 'Asia/Tokyo' } });
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await setHallTime(chain, '2027-01-09 12:00');
  await renderApp({ chain, actor: chain.owner, route: '/payroll' });
  await pressButton(/^Old Town/);
  await expectText('Fri 8 Jan · In at 15:00, no clock-out');
});
