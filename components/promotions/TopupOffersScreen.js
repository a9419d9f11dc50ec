import { sumAmounts } from '../../domain/money.js';
import { ACCESS } from '../../domain/permissions.js';
import { saveTopupOfferSchema } from '../../domain/promotions/schemas.js';
import { useSaveForm } from '../../hooks/useSaveForm';
import { useTopupOffers } from '../../hooks/promotions/useTopupOffers';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { RuleListScreen } from './RuleListScreen';

function TopupOfferSheet({ rule: { id: offerId, amount = '', bonusAmount = '', active = true }, onClose }) {
  const { t } = useFormat();
  const form = useSaveForm({
    commandName: 'saveTopupOffer',
    schema: saveTopupOfferSchema,
    input: { offerId },
    initialValues: { amount, bonusAmount, active },
    onClose,
  });
  return (
    <FormSheet form={form} title={t(offerId ? 'promotions.offers.edit' : 'promotions.offers.add')} onClose={onClose}>
      <AmountField name="amount" label={t('promotions.offers.amount')} />
      <AmountField name="bonusAmount" label={t('members.parts.bonus')} hint={t('promotions.offers.bonusHint')} />
      {offerId && <SwitchField name="active" label={t('promotions.onOffer')} />}
    </FormSheet>
  );
}

function TopupOfferRow({ offer: { amount, bonusAmount, active }, onPress }) {
  const { t, formatMessage } = useFormat();
  return (
    <ListRow
      icon="plus-circle"
      tone={active ? 'accent' : 'neutral'}
      title={formatMessage('promotions.offers.name', { amount, bonusAmount })}
      subtitle={formatMessage('promotions.offers.credited', { amount: sumAmounts([amount, bonusAmount]) })}
      trailing={!active && <Badge label={t('common.inactive')} />}
      onPress={onPress}
    />
  );
}

export function TopupOffersScreen() {
  return (
    <RuleListScreen
      textKey="promotions.offers"
      icon="plus-circle"
      resource={useTopupOffers()}
      canEdit={useStaff().can(ACCESS.owner)}
      renderRow={(offer, onPress) => <TopupOfferRow offer={offer} onPress={onPress} />}
      EditorSheet={TopupOfferSheet}
    />
  );
}
