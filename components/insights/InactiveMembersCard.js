import { router } from 'expo-router';
import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../ui/Button';
import { OptionSheet } from '../ui/OptionSheet';
import { InsightCard } from './InsightCard';

export function InactiveMembersCard({ insight, members, monthlySpend, couponAmount }) {
  const { t, formatMoney } = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const title = t('insights.inactiveMembers.title', { count: members.length });
  const params = { memberIds: members.map(({ id }) => id).join(','), type: 'amount', value: couponAmount };
  const options = members.map((member) => ({
    value: member.id,
    label: member.name,
    detail: t('insights.inactiveMembers.member', { days: member.absentDays, amount: formatMoney(member.monthlySpend) }),
  }));
  return (
    <InsightCard
      insight={insight}
      title={title}
      message={t('insights.inactiveMembers.message', {
        amount: formatMoney(monthlySpend),
        coupon: formatMoney(couponAmount),
      })}
      action={{
        label: t('insights.reviewCoupon'),
        access: 'promotion.manage',
        route: { pathname: '/coupons/edit', params },
      }}
    >
      <Button variant="link" icon="users" label={t('insights.seeMembers')} onPress={() => setIsListOpen(true)} />
      {isListOpen && (
        <OptionSheet
          title={title}
          options={options}
          onSelect={(memberId) => router.push(`/member/${memberId}`)}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </InsightCard>
  );
}
