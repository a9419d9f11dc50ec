function openSection(name) {
  return (page) => page.getByRole('button', { name, exact: true }).click();
}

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
  { name: 'insights-split', ...INSIGHTS, prepare: openSection('Split') },
  { name: 'insights-tax', ...INSIGHTS, prepare: openSection('Tax') },
  { name: 'insights-staff', ...INSIGHTS, prepare: openSection('Staff') },
  { name: 'insights-empty', login: 'areaManager', route: '/insights' },
  { name: 'insights-shares', login: 'owner', route: '/insights/shares' },
  { name: 'insights-tax-settings', login: 'owner', route: '/insights/tax' },
];
