import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { pickTime } from '../support/app/pickTime';
import { renderApp } from '../support/app/renderApp';
import { recordPunchAt } from '../support/attendanceFixtures';
import { getHallTime, setHallTime } from '../support/hallTime';

test("a correction for yesterday that the manager approves appears in the coach's records", async () => {
  const chain = await createTestChain();
  await recordPunchAt(chain, 'in', '2027-01-08 14:00');
  await setHallTime(chain, '2027-01-09 12:00');

  const coachApp = await renderApp({ chain, actor: chain.coach, route: '/attendance' });
  await expectText('In at 14:00, no clock-out');
  await pressButton('Correct a punch');
  await pressButton('Clock-out');
  await pickTime('Time', '22:30');
  await typeInto('Reason', 'My phone was flat');
  await pressButton('Send request');
  await expectText('Request sent for approval');

  const managerApp = await coachApp.restart({ actor: chain.manager, route: '/approvals' });
  await pressButton(/^Lin Feng/);
  await expectText('My phone was flat');
  await pressButton('Approve');
  await expectText('Request approved');

  await managerApp.restart({ actor: chain.coach, route: '/attendance' });
  await expectText('14:00 – 22:30 · Corrected');
  expect(await chain.documents.list({ path: 'punches' })).toContainEqual(
    expect.objectContaining({ userId: chain.coach.id, at: getHallTime('2027-01-08 22:30'), source: 'correction' }),
  );
});
