import { router } from 'expo-router';
import { useState } from 'react';
import { FINANCE_KINDS } from '../../domain/insights/finance.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/**
 * The frame of every insight. `action` is `{ label, access }` with either `route`, the filled-in form that applying
 * opens, or `confirmation` (`{ title, message, amount }`) for one that records money.
 */
export function InsightCard({ insight, title, message, action, children }) {
  const { t, formatInstantDate } = useFormat();
  const { can } = useStaff();
  const { showSuccess } = useFeedback();
  const applyInsight = useCommand('applyInsight');
  const dismissInsight = useCommand('dismissInsight');
  const [isConfirming, setIsConfirming] = useState(false);
  const input = { storeId: insight.storeId, insightId: insight.id };
  const canDecide = !insight.applied && (!FINANCE_KINDS.includes(insight.kind) || can('payroll.manage'));
  const canApply = action && (!action.access || can(action.access));

  async function handleApply() {
    await applyInsight({ ...input, expectedAmount: action.confirmation?.amount });
    if (action.route) router.push(action.route);
    else showSuccess(t('insights.applied'));
  }

  return (
    <Card gap="sm">
      <Row justify="space-between">
        {insight.applied ? (
          <Badge
            tone="accent"
            icon="check"
            label={t('insights.appliedOn', { date: formatInstantDate(insight.appliedAt) })}
          />
        ) : (
          <Badge tone="info" label={t('insights.advisory')} />
        )}
        <Text variant="meta" color="muted">
          {joinDetails([
            t(`insights.${insight.topic}.category`),
            !insight.applied && formatInstantDate(insight.createdAt),
          ])}
        </Text>
      </Row>
      <Column gap="xxs">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </Column>
      {children}
      {canDecide && (
        <Row align="stretch">
          <Button flex={1} variant="secondary" label={t('insights.dismiss')} onPress={() => dismissInsight(input)} />
          {canApply && (
            <Button
              flex={1}
              label={action.label}
              onPress={action.confirmation ? () => setIsConfirming(true) : handleApply}
            />
          )}
        </Row>
      )}
      {insight.applied && canApply && action.route && (
        <Button variant="secondary" label={action.label} onPress={() => router.push(action.route)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={action.confirmation.title}
          message={action.confirmation.message}
          confirmLabel={t('common.apply')}
          onConfirm={handleApply}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
