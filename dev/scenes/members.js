import { getMemberPhonePath } from '../../server/members/writeNewMember.js';
import { DEMO_MEMBERS } from '../demo/demoMembers.js';
import { pressButtons } from '../scripts/support/sceneSteps.js';

async function getMemberRoute({ documents }) {
  return `/member/${(await documents.get(getMemberPhonePath(DEMO_MEMBERS[0].phone))).memberId}`;
}

/** A `prepare` step that presses the named buttons in turn. */

function defineListScene(name, prepare, options) {
  return { name: `members-${name}`, login: 'manager', route: '/members', prepare, ...options };
}

function defineDetailScene(name, ...buttonNames) {
  return { name: `member-${name}`, login: 'manager', route: getMemberRoute, prepare: pressButtons(...buttonNames) };
}

function definePromotionScene(name, route, ...buttonNames) {
  return { name: `promotions-${name}`, login: 'owner', route, prepare: pressButtons(...buttonNames) };
}

function searchFor(text) {
  return (page) => page.getByLabel('Name, initials or phone').fill(text);
}

export const scenes = [
  defineListScene('list'),
  defineListScene('search', searchFor('wjg')),
  defineListScene('no-results', searchFor('0000')),
  defineListScene('new-error', pressButtons('New member', 'Create member')),
  defineListScene('wide', (page) => page.getByRole('button', { name: /, ¥/ }).first().click(), { width: 1280 }),
  defineDetailScene('detail'),
  defineDetailScene('visits', 'Visits'),
  defineDetailScene('coupons', /^Coupons/),
  defineDetailScene('topup', 'Top up', /^¥500/),
  defineDetailScene('points', 'Points'),
  defineDetailScene('points-adjust', 'Points', 'Adjust points'),
  defineDetailScene('exchange', 'Exchange', 'All'),
  defineDetailScene('menu', 'Edit member'),
  defineDetailScene('pin', 'Edit member', 'Set card PIN'),
  defineDetailScene('adjust', 'Edit member', 'Adjust balance'),
  defineDetailScene('change', /^Top-up/),
  defineDetailScene('refund', /^Top-up/, 'Refund this top-up'),
  definePromotionScene('hub', '/promotions'),
  definePromotionScene('coupons', '/coupons'),
  definePromotionScene('coupon-new', '/coupons/edit', 'Issue coupon'),
  definePromotionScene('coupon-edit', '/coupons', /^Birthday treat/),
  definePromotionScene('offers', '/topup-offers'),
  definePromotionScene('offer-edit', '/topup-offers', /^Pay ¥500/),
  definePromotionScene('rewards', '/point-rewards'),
  definePromotionScene('reward-edit', '/point-rewards', /^A free hour/),
  definePromotionScene('tiers', '/tiers'),
  definePromotionScene('tier-edit', '/tiers', /^Gold/),
  definePromotionScene('member-link', '/member-link'),
];
