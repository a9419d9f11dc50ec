import { useState } from 'react';
import { queryPointRewards } from '../../domain/queries/promotions.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { formatPoints } from '../../lib/members/formatPoints';
import { formatCouponValue } from '../../lib/promotions/formatCouponValue';
import { mapResource } from '../../lib/resourceState';
import { useStaff } from '../../providers/StaffContext';
import { PointRewardRow } from '../promotions/PointRewardRow';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { ResourceView } from '../ui/ResourceView';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { AdjustPointsSheet } from './AdjustPointsSheet';

function RedeemPointsSheet({ member, reward, onClose }) {
  const format = useFormat();
  const { t } = format;
  const { store } = useStaff();
  const { showSuccess } = useFeedback();
  const redeemPoints = useCommand('redeemPoints');

  async function handleConfirm() {
    await redeemPoints({ storeId: store.id, memberId: member.id, rewardId: reward.id });
    showSuccess(t('members.rewards.success'));
  }

  return (
    <ConfirmSheet
      title={reward.name}
      message={t('members.rewards.confirm', {
        name: member.name,
        points: formatPoints(format, reward.points),
        value: formatCouponValue(format, reward),
      })}
      confirmLabel={t('members.rewards.submit')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** Exchanges points for a coupon, or leads to adjusting them. */
export function PointsSheet({ member, onClose }) {
  const format = useFormat();
  const { t } = format;
  const { can } = useStaff();
  const rewards = mapResource(useCollection(queryPointRewards()), (all) => all.filter(({ active }) => active));
  const [chosenReward, setChosenReward] = useState(null);
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (isAdjusting) return <AdjustPointsSheet member={member} onClose={onClose} />;
  if (chosenReward) return <RedeemPointsSheet member={member} reward={chosenReward} onClose={onClose} />;

  const footer = can('member.adjust') && (
    <Button
      flex={1}
      variant="secondary"
      icon="sliders"
      label={t('members.adjust.pointsTitle')}
      onPress={() => setIsAdjusting(true)}
    />
  );
  return (
    <Sheet
      title={formatPoints(format, member.points)}
      subtitle={t('members.rewards.hint')}
      footer={footer}
      onClose={onClose}
    >
      <ResourceView resource={rewards}>
        {(activeRewards) =>
          activeRewards.length === 0 ? (
            <EmptyState icon="star" title={t('promotions.rewards.empty')} message={t('members.rewards.emptyHint')} />
          ) : (
            <RowGroup>
              {activeRewards.map((reward) => (
                <PointRewardRow
                  key={reward.id}
                  reward={reward}
                  missingPoints={reward.points - member.points}
                  onPress={reward.points <= member.points ? () => setChosenReward(reward) : undefined}
                />
              ))}
            </RowGroup>
          )
        }
      </ResourceView>
    </Sheet>
  );
}
