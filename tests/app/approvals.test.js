import { screen, waitFor } from '@testing-library/react-native';
import { createFakeNotificationPresenter } from '../../dev/fakes/createFakeNotificationPresenter';
import { createTestChain } from '../support/app/createTestChain';
import { expectText, pressButton, typeInto } from '../support/app/interactions';
import { renderApp } from '../support/app/renderApp';
import { requestLeaveDates } from '../support/attendanceFixtures';

/** The manager's app, once its inbox has loaded, and then a new request from the coach. */
async function receiveRequest(notificationPresenter) {
  const chain = await createTestChain();
  await renderApp({ chain, actor: chain.manager, route: '/inbox', notificationPresenter });
  await expectText('No notifications');
  await pressButton('Back');
  await requestLeaveDates(chain, '2027-01-20', '2027-01-20');
  return screen.findByRole('button', { name: 'Notifications, 1 unread' });
}

test('a request is approved in two taps from its notification', async () => {
  const presenter = createFakeNotificationPresenter();
  await receiveRequest(presenter);
  await waitFor(() => expect(presenter.notifications).toMatchObject([{ title: 'Leave to approve' }]));
  presenter.triggerPress(presenter.notifications[0]);
  await pressButton('Approve');
  await expectText('Approved by Wang Jing');
});

test('with notifications denied, only the badge shows', async () => {
  const presenter = createFakeNotificationPresenter({ isPermitted: false });
  expect(await receiveRequest(presenter)).toBeOnTheScreen();
  expect(presenter.notifications).toEqual([]);
});

test('marking all as read clears the badge', async () => {
  await receiveRequest();
  await pressButton('Notifications, 1 unread');
  await pressButton('Mark all as read');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Notifications, 0 unread' })).toBeOnTheScreen();
});

test('a rejection keeps its comment', async () => {
  const chain = await createTestChain();
  await requestLeaveDates(chain, '2027-01-20', '2027-01-20');
  await renderApp({ chain, actor: chain.manager, route: '/approvals' });
  await pressButton(/^Lin Feng · Leave/);
  await typeInto('Comment', 'Tournament day');
  await pressButton('Reject');
  await expectText('Rejected by Wang Jing');
  await expectText(/Tournament day/);
});
