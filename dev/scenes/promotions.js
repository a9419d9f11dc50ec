import { loginToEmptyChain, pressButtons } from '../scripts/support/sceneSteps.js';

function defineScene(name, route, ...buttonNames) {
  const prepare = buttonNames.length > 0 ? pressButtons(...buttonNames) : undefined;
  return { name: `promotions-${name}`, login: 'owner', route, prepare };
}

function defineEmptyScene(name, route) {
  return { name: `promotions-${name}-empty`, login: loginToEmptyChain, route };
}

export const scenes = [
  defineScene('hub', '/promotions'),
  defineScene('coupons', '/coupons'),
  defineEmptyScene('coupons', '/coupons'),
  defineScene('coupon-new', '/coupons/edit', 'Issue coupon'),
  defineScene('coupon-edit', '/coupons', /^Birthday treat/),
  defineScene('coupon-cancel', '/coupons', /^Birthday treat/, 'Cancel coupon'),
  defineScene('offers', '/topup-offers'),
  defineEmptyScene('offers', '/topup-offers'),
  defineScene('offer-edit', '/topup-offers', /^Pay ¥500/),
  defineScene('rewards', '/point-rewards'),
  defineEmptyScene('rewards', '/point-rewards'),
  defineScene('reward-edit', '/point-rewards', /^A free hour/),
  defineScene('tiers', '/tiers'),
  defineEmptyScene('tiers', '/tiers'),
  defineScene('tier-edit', '/tiers', /^Gold/),
  defineScene('member-link', '/member-link'),
];
