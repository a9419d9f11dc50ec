import { useState } from 'react';
import { giftGoodsSchema } from '../../domain/checkout/schemas.js';
import { useBillCommand } from '../../hooks/checkout/useBillCommand';
import { useReductionForm } from '../../hooks/checkout/useReductionForm';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ChoiceField } from '../form/ChoiceField';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { PendingReductionSheet } from './PendingReductionSheet';
import { ReasonField } from './ReasonField';

function GivenGifts({ session }) {
  const { t } = useFormat();
  const removeGift = useBillCommand('removeGift', session);
  return (
    <RowGroup>
      {session.lines
        .filter(({ giftReason }) => giftReason)
        .map(({ id, name, qty, giftReason }) => (
          <ListRow
            key={id}
            icon="gift"
            tone="held"
            title={`${name} × ${qty}`}
            subtitle={giftReason}
            trailing={
              <IconButton
                icon="x"
                isPlain
                color="muted"
                label={t('checkout.gift.chargeAgain', { name })}
                onPress={() => removeGift({ lineId: id })}
              />
            }
          />
        ))}
    </RowGroup>
  );
}

function GiftForm({ session, chargedLines, onClose }) {
  const { t, formatMoney } = useFormat();
  const { form, limitText, submitLabel } = useReductionForm({
    session,
    type: 'gift',
    commandName: 'giftGoods',
    schema: giftGoodsSchema,
    initialValues: { lineId: chargedLines.length === 1 ? chargedLines[0].id : '', qty: '1', reason: '' },
    onClose,
  });
  const options = chargedLines.map(({ id, name, unitPrice }) => ({
    value: id,
    label: joinDetails([name, formatMoney(unitPrice)]),
  }));
  return (
    <FormSheet
      form={form}
      title={t('checkout.gift.title')}
      subtitle={limitText}
      submitLabel={submitLabel}
      onClose={onClose}
    >
      <GivenGifts session={session} />
      <ChoiceField name="lineId" label={t('checkout.gift.goods')} options={options} />
      <TextField name="qty" label={t('checkout.gift.qty')} inputMode="numeric" selectTextOnFocus />
      <ReasonField suggestions={['regular', 'birthday', 'complaint']} />
    </FormSheet>
  );
}

export function GiftSheet({ session, onClose }) {
  const { t } = useFormat();
  const [pendingReduction] = useState(session.pendingReduction);
  const chargedLines = session.lines.filter(({ kind, giftReason }) => kind === 'goods' && !giftReason);
  if (pendingReduction) {
    return <PendingReductionSheet session={session} amount={pendingReduction.amount} onClose={onClose} />;
  }
  if (chargedLines.length > 0) return <GiftForm session={session} chargedLines={chargedLines} onClose={onClose} />;
  return (
    <Sheet title={t('checkout.gift.title')} onClose={onClose}>
      <GivenGifts session={session} />
      <EmptyState icon="gift" tone="held" title={t('checkout.gift.empty')} message={t('checkout.gift.emptyHint')} />
    </Sheet>
  );
}
