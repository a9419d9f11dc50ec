import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreScope } from '../../hooks/reports/useStoreScope';
import { sizes } from '../../lib/design/tokens';
import { REPORT_ICONS } from '../../lib/reports/reportIcons';
import { getReportRoute } from '../../lib/reports/reportRoutes';
import { DistributionList } from '../insights/DistributionList';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';

const SECTIONS = [
  { name: 'sales', tone: 'accent', types: ['revenue', 'gifts', 'coaches', 'archive'] },
  { name: 'members', tone: 'info', types: ['members', 'balances', 'cardChanges', 'exchange'] },
];

export function ReportsHubScreen() {
  const { t } = useTranslation();
  const scope = useStoreScope();
  return (
    <Screen maxWidth={sizes.formWidth} header={<ScreenHeader title={t('reports.title')} subtitle={scope.name} />}>
      {SECTIONS.map(({ name, tone, types }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`reports.hub.${name}`)} />
          <RowGroup>
            {types.map((type) => (
              <ListRow
                key={type}
                icon={REPORT_ICONS[type]}
                tone={tone}
                title={t(`reports.types.${type}.title`)}
                subtitle={t(`reports.types.${type}.description`)}
                onPress={() =>
                  router.push(getReportRoute(type, type === 'archive' ? {} : { period: { preset: 'month' } }))
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <DistributionList />
    </Screen>
  );
}
