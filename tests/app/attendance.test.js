import { screen } from '@testing-library/react-native';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { pickTime } from '../support/app/pickTime';
import { renderApp } from '../support/app/renderApp';
import { recordPunchAt, requestLeaveDates } from '../support/attendanceFixtures';
import { getHallTime, setHallTime } from '../support/hallTime';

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

test('a missed clock-out after midnight is requested for the next date', async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 18:00');
  await setHallTime(chain, '2027-01-09 12:00');
  await renderApp({ chain, actor: chain.coach, route: '/me' });
  await pressButton("You didn't clock out. Add time");
  await pickTime('Clock-out time', '01:30');
  await typeInto('Reason', 'Locked up');
  await pressButton('Send request');
  await expectText('Your clock-out is waiting for approval.');
  expect(await chain.documents.list({ path: 'requests' })).toMatchObject([
    { payload: { type: 'out', at: getHallTime('2027-01-09 01:30') } },
  ]);
});

test('a coach withdraws their own request', async () => {
  const chain = await createTestChain();
  const { requestId } = await requestLeaveDates(chain, '2027-01-09', '2027-01-10');
  await renderApp({ chain, actor: chain.coach, route: `/approvals/${requestId}` });
  await pressButton('Withdraw request');
  await pressButton('Withdraw');
  await expectText('Withdrawn');
});
