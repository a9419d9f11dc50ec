import { getHallRoute } from '../../domain/portal/hallLink.js';
import { DEMO_MEMBERS } from '../demo/demoMembers.js';
import { pressButtons } from '../scripts/support/sceneSteps.js';
import { signInByPhone } from '../scripts/support/signInByPhone.js';
import { DEMO_CHAIN_ID } from '../settings.js';

const route = getHallRoute(DEMO_CHAIN_ID);

const [REGULAR_MEMBER, , BOOKED_MEMBER] = DEMO_MEMBERS;

/** The scene that follows signing in as `member`, opening `pageName` and pressing `buttonNames`. */
function defineMemberScene(name, member, pageName, ...buttonNames) {
  async function prepareScene(page, demo) {
    await signInByPhone(page, demo, member.phone);
    const linkButton = page.getByRole('button', { name: 'Open my card' });
    const pageControl = page.getByRole('radio', { name: pageName });
    await linkButton.or(pageControl).waitFor();
    if (await linkButton.isVisible()) await linkButton.click();
    await pageControl.click();
    await pressButtons(...buttonNames)(page);
  }
  return { name: `portal-${name}`, route, prepare: prepareScene };
}

export const scenes = [
  { name: 'portal-sign-in', route },
  { name: 'portal-unknown-hall', route: getHallRoute('unknown') },
  { name: 'portal-join', route, prepare: (page, demo) => signInByPhone(page, demo, '+8613700001234') },
  { name: 'portal-card-found', route, prepare: (page, demo) => signInByPhone(page, demo, DEMO_MEMBERS.at(-1).phone) },
  defineMemberScene('card', REGULAR_MEMBER, 'My card'),
  defineMemberScene('code', REGULAR_MEMBER, 'My card', 'Show member code'),
  defineMemberScene('settings', REGULAR_MEMBER, 'My card', 'Card settings'),
  defineMemberScene('book', BOOKED_MEMBER, 'Book'),
  defineMemberScene('book-cancel', BOOKED_MEMBER, 'Book', 'Cancel'),
  defineMemberScene('book-match', REGULAR_MEMBER, 'Book', /places left/),
  defineMemberScene('reserve', REGULAR_MEMBER, 'Book', 'Reserve a table'),
];
