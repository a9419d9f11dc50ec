import { sortTiers } from '../../domain/members/loyalty.js';
import { isPositiveAmount } from '../../domain/money.js';
import { ACCESS } from '../../domain/permissions.js';
import { useTiers } from '../../hooks/members/useTiers';
import { useFormat } from '../../hooks/useFormat';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { RuleListScreen } from '../promotions/RuleListScreen';
import { ListRow } from '../ui/ListRow';
import { TierSheet } from './TierSheet';

function TierRow({ tier: { name, minSpend, discountPct }, onPress }) {
  const { t, formatMessage, formatPercent } = useFormat();
  const hasDiscount = isPositiveAmount(discountPct);
  return (
    <ListRow
      icon="award"
      tone={hasDiscount ? 'warning' : 'neutral'}
      title={name}
      subtitle={formatMessage(isPositiveAmount(minSpend) ? 'members.tiers.from' : 'members.tiers.onJoining', {
        amount: minSpend,
      })}
      value={hasDiscount ? t('members.percentOff', { percentage: formatPercent(discountPct) }) : undefined}
      onPress={onPress}
    />
  );
}

export function TiersScreen() {
  return (
    <RuleListScreen
      textKey="members.tiers"
      icon="award"
      resource={mapResource(useTiers(), sortTiers)}
      canEdit={useStaff().can(ACCESS.owner)}
      renderRow={(tier, onPress) => <TierRow tier={tier} onPress={onPress} />}
      EditorSheet={TierSheet}
    />
  );
}
