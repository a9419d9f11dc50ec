import { useState } from 'react';
import { isMonthLocked } from '../../domain/payroll/finalising.js';
import { getMonth } from '../../domain/time.js';
import { useCanEditPay } from '../../hooks/payroll/useCanEditPay';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { sizes } from '../../lib/design/tokens';
import { formatCommissionRule, formatPayRate } from '../../lib/payroll/formatPay';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { BasePaySheet } from './BasePaySheet';
import { CoachPriceSheet } from './CoachPriceSheet';
import { CommissionRuleSheet } from './CommissionRuleSheet';

function PayRateList({ payRates, lastFinalisedMonth, onEdit }) {
  const format = useFormat();
  const { t, formatDate } = format;
  const today = useToday();
  const currentRate = payRates.findLast((payRate) => payRate.effectiveDate <= today);
  return (
    <RowGroup>
      {payRates.length === 0 && (
        <ListRow
          icon="briefcase"
          tone="warning"
          title={t('payroll.noBasePay')}
          subtitle={t('payroll.setBasePayHint')}
          onPress={onEdit ? () => onEdit() : undefined}
        />
      )}
      {[...payRates].reverse().map((payRate) => (
        <ListRow
          key={payRate.effectiveDate}
          icon="briefcase"
          tone={payRate === currentRate ? 'accent' : 'neutral'}
          title={formatPayRate(format, payRate)}
          subtitle={t('payroll.fromDate', { date: formatDate(payRate.effectiveDate, 'long') })}
          trailing={payRate === currentRate && <Badge tone="accent" label={t('payroll.current')} />}
          onPress={
            onEdit && !isMonthLocked(getMonth(payRate.effectiveDate), lastFinalisedMonth)
              ? () => onEdit(payRate)
              : undefined
          }
        />
      ))}
    </RowGroup>
  );
}

function CoachingRows({ coach, ownRule, defaultRule, onEditPrice, onEditRule }) {
  const format = useFormat();
  const { t, formatRate } = format;
  const ruleText = formatCommissionRule(format, ownRule ?? defaultRule);
  return (
    <RowGroup>
      <ListRow
        icon="target"
        tone="info"
        title={t('payroll.coachPrice')}
        subtitle={coach ? formatRate(coach.rateCentsPerHour) : t('payroll.notACoach')}
        trailing={coach && !coach.isOffered && <Badge label={t('common.inactive')} />}
        onPress={onEditPrice}
      />
      {coach && (
        <ListRow
          icon="percent"
          tone="held"
          title={t('payroll.commission')}
          subtitle={ownRule ? ruleText : t('payroll.chainDefault', { rule: ruleText })}
          onPress={onEditRule}
        />
      )}
    </RowGroup>
  );
}

export function PaySettingsScreen({ userId }) {
  const { t } = useFormat();
  const resource = useServerQuery('getPaySettings', { userId });
  const canEdit = useCanEditPay(userId);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const settings = resource.data;

  const footer = canEdit && settings && (
    <Button
      flex={1}
      label={t(settings.payRates.length > 0 ? 'payroll.changeBasePay' : 'payroll.setBasePay')}
      onPress={() => setSheet({ name: 'basePay' })}
    />
  );
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('payroll.settings')} subtitle={settings?.userName} />}
      footer={footer}
      onRefresh={resource.retry}
    >
      <ResourceView resource={resource}>
        {() => (
          <>
            {!canEdit && <Banner message={t('payroll.ownPayHint')} />}
            <SectionHeader title={t('payroll.base')} />
            <PayRateList {...settings} onEdit={canEdit && ((payRate) => setSheet({ name: 'basePay', payRate }))} />
            <SectionHeader title={t('payroll.coaching')} />
            <CoachingRows
              {...settings}
              onEditPrice={() => setSheet({ name: 'coachPrice' })}
              onEditRule={canEdit ? () => setSheet({ name: 'rule' }) : undefined}
            />
          </>
        )}
      </ResourceView>
      {sheet?.name === 'basePay' && <BasePaySheet settings={settings} payRate={sheet.payRate} onClose={closeSheet} />}
      {sheet?.name === 'coachPrice' && <CoachPriceSheet settings={settings} onClose={closeSheet} />}
      {sheet?.name === 'rule' && <CommissionRuleSheet coachId={userId} rule={settings.ownRule} onClose={closeSheet} />}
    </Screen>
  );
}
