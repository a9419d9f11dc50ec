import { findTier } from '../../domain/members/loyalty.js';
import { formatPhone } from '../../domain/phone.js';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

export function MemberRow({ member, tiers, isSelected = false, onPress }) {
  const { formatMoney } = useFormat();
  const { chain } = useStaff();
  return (
    <ListRow
      leading={<Avatar name={member.name} tone={isSelected ? 'accent' : 'neutral'} />}
      title={member.name}
      subtitle={formatPhone(member.phone, chain.country)}
      value={formatMoney(member.balance)}
      valueDetail={findTier(tiers, member.lifetimeSpend)?.name}
      aria-selected={isSelected}
      onPress={onPress}
    />
  );
}
