import { useTranslation } from 'react-i18next';
import { savePointRewardSchema } from '../../domain/promotions/schemas.js';
import { queryPointRewards } from '../../domain/queries/promotions.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useCollection } from '../../hooks/useSubscription';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { CouponValueFields } from './CouponValueFields';
import { PointRewardRow } from './PointRewardRow';
import { RuleListScreen } from './RuleListScreen';

const NEW_REWARD = { name: '', type: 'amount', value: '', points: '', validDayCount: 30, active: true };

function PointRewardSheet({ rule: { id: rewardId, ...reward }, onClose }) {
  const { t } = useTranslation();
  const form = useSaveForm({
    commandName: 'savePointReward',
    schema: savePointRewardSchema,
    input: { rewardId },
    initialValues: { ...NEW_REWARD, ...reward },
    onClose,
  });
  return (
    <FormSheet form={form} title={rewardId ? reward.name : t('promotions.rewards.add')} onClose={onClose}>
      <CouponValueFields />
      <TextField name="points" label={t('promotions.rewards.points')} inputMode="numeric" />
      <TextField name="validDayCount" label={t('promotions.rewards.validDayCount')} inputMode="numeric" />
      {rewardId && <SwitchField name="active" label={t('promotions.onOffer')} />}
    </FormSheet>
  );
}

export function PointRewardsScreen() {
  return (
    <RuleListScreen
      textKey="promotions.rewards"
      icon="star"
      resource={useCollection(queryPointRewards())}
      renderRow={(reward, onPress) => <PointRewardRow reward={reward} onPress={onPress} />}
      EditorSheet={PointRewardSheet}
    />
  );
}
