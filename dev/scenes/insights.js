import { pressButtons } from '../scripts/support/sceneSteps.js';

function scrollTo(text) {
  return (page) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const INSIGHTS = { login: 'owner', route: '/insights' };

export const scenes = [
  { name: 'insights', login: 'manager', route: '/insights' },
  { name: 'insights-members', login: 'manager', route: '/insights', prepare: scrollTo(/regulars have stopped/) },
  ...['rate', 'order', 'coupon', 'payout', 'activity'].map((name) => ({
    name: `insights-review-${name}`,
    ...INSIGHTS,
    async prepare(page) {
      await pressButtons(`Review ${name}`)(page);
      await page.waitForURL((url) => url.pathname !== '/insights');
    },
  })),
  { name: 'insights-split', ...INSIGHTS, prepare: pressButtons('Split') },
  { name: 'insights-split-confirm', ...INSIGHTS, prepare: pressButtons('Split', 'Apply split') },
  { name: 'insights-member-list', ...INSIGHTS, prepare: pressButtons('See members') },
  { name: 'insights-tax', ...INSIGHTS, prepare: pressButtons('Tax') },
  { name: 'insights-staff', ...INSIGHTS, prepare: pressButtons('Staff') },
  { name: 'insights-empty', login: 'areaManager', route: '/insights' },
  { name: 'insights-shares', login: 'owner', route: '/insights/shares' },
  { name: 'insights-tax-settings', login: 'owner', route: '/insights/tax' },
];
