import { getHallRoute } from '../../domain/portal/hallLink.js';
import { DEMO_MEMBERS } from '../demo/demoMembers.js';
import { signInByPhone } from '../scripts/support/signInByPhone.js';
import { DEMO_CHAIN_ID } from '../settings.js';

const route = getHallRoute(DEMO_CHAIN_ID);

/** The scene that follows signing in as a demo member, opening `pageName` and pressing `buttonName`. */
function defineMemberScene(name, pageName, buttonName) {
  async function prepareScene(page, demo) {
    await signInByPhone(page, demo, DEMO_MEMBERS[0].phone);
    const linkButton = page.getByRole('button', { name: 'Open my card' });
    const pageControl = page.getByRole('radio', { name: pageName });
    await linkButton.or(pageControl).waitFor();
    if (await linkButton.isVisible()) await linkButton.click();
    await pageControl.click();
    if (buttonName) await page.getByRole('button', { name: buttonName }).click();
  }
  return { name: `portal-${name}`, route, prepare: prepareScene };
}

export const scenes = [
  { name: 'portal-sign-in', route },
  { name: 'portal-unknown-hall', route: getHallRoute('unknown') },
  { name: 'portal-join', route, prepare: (page, demo) => signInByPhone(page, demo, '+8613700001234') },
  defineMemberScene('card', 'My card'),
  defineMemberScene('code', 'My card', 'Show member code'),
  defineMemberScene('settings', 'My card', 'Card settings'),
  defineMemberScene('book', 'Book'),
  defineMemberScene('reserve', 'Book', 'Reserve a table'),
];
