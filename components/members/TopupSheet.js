import { TOPUP_METHODS } from '../../domain/members/schemas.js';
import { sumAmounts, ZERO_AMOUNT } from '../../domain/money.js';
import { useTopupForm } from '../../hooks/members/useTopupForm';
import { useTopupOffers } from '../../hooks/promotions/useTopupOffers';
import { useFormat } from '../../hooks/useFormat';
import { getTypedAmount } from '../../lib/members/getTypedAmount';
import { useColors } from '../../providers/ThemeProvider';
import { AmountField } from '../form/AmountField';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { ResourceView } from '../ui/ResourceView';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';

const ICON_BY_METHOD = { cash: 'dollar-sign', mobile: 'smartphone' };

function OfferTile({ offer, isSelected, onPress }) {
  const { formatMessage, formatMoney } = useFormat();
  const { fill, border } = useColors().tones.accent;
  const bonusText = formatMessage('members.topup.bonus', { bonusAmount: offer.bonusAmount });
  return (
    <Card
      gap="none"
      label={`${formatMoney(offer.amount)}, ${bonusText}`}
      aria-selected={isSelected}
      style={isSelected && { backgroundColor: fill, borderColor: border }}
      onPress={onPress}
    >
      <Text variant="amount" fit>
        {formatMoney(offer.amount)}
      </Text>
      <Text variant="meta" color="accent">
        {bonusText}
      </Text>
    </Card>
  );
}

export function TopupSheet({ member, onClose }) {
  const { t, formatMoney } = useFormat();
  const offersResource = useTopupOffers();
  const offers = offersResource.data?.filter(({ active }) => active) ?? [];
  const { form, offer, submitTopup } = useTopupForm({ member, offers, onClose });
  const amount = getTypedAmount(form.values.amount);
  const bonusAmount = offer?.bonusAmount ?? ZERO_AMOUNT;

  const footer = TOPUP_METHODS.map((method) => (
    <Button
      key={method}
      flex={1}
      icon={ICON_BY_METHOD[method]}
      label={t(`members.topup.methods.${method}`)}
      disabled={form.isSubmitting || !offersResource.data}
      onPress={() => submitTopup(method)}
    />
  ));
  return (
    <FormSheet form={form} title={t('members.actions.topUp')} subtitle={member.name} footer={footer} onClose={onClose}>
      <ResourceView resource={offersResource}>
        {() => (
          <>
            {offers.length > 0 && (
              <Grid>
                {offers.map((candidate) => (
                  <OfferTile
                    key={candidate.id}
                    offer={candidate}
                    isSelected={candidate === offer}
                    onPress={() => form.setFieldValue('amount', candidate.amount)}
                  />
                ))}
              </Grid>
            )}
            <AmountField name="amount" label={t('members.topup.amount')} />
            <Card isSubtle>
              <ValueRow label={t('members.parts.bonus')} value={formatMoney(bonusAmount)} />
              <ValueRow
                label={t('members.balanceAfter')}
                value={formatMoney(sumAmounts([member.balance, amount, bonusAmount]))}
              />
              <ValueRow label={t('members.topup.collect')} value={formatMoney(amount)} isTotal />
            </Card>
          </>
        )}
      </ResourceView>
    </FormSheet>
  );
}
