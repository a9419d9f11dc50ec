import { useState } from 'react';
import { getBillingEnd } from '../../domain/sessions/session.js';
import { useSettleForm } from '../../hooks/checkout/useSettleForm';
import { useVoucherActions } from '../../hooks/checkout/useVoucherActions';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { sizes } from '../../lib/design/tokens';
import { BillCard } from '../checkout/BillCard';
import { PinSheet } from '../members/PinSheet';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SplitView } from '../ui/SplitView';
import { AmountDue } from './AmountDue';
import { Keypad } from './Keypad';
import { KeypadLayout } from './KeypadLayout';
import { PaymentReferenceField } from './PaymentReferenceField';
import { PaymentRows } from './PaymentRows';
import { SettleFooter } from './SettleFooter';
import { SettleNotices } from './SettleNotices';
import { SettleSheets } from './SettleSheets';
import { SplitBar } from './SplitBar';

function SettleHeader({ session, quote, onOpenMenu }) {
  const { t, formatTime } = useFormat();
  const { tableLine } = quote.totals;
  const time = formatTime(getBillingEnd(session, quote.quotedAt));
  return (
    <ScreenHeader
      title={
        session.tableLabel ? t('checkout.settle.table', { label: session.tableLabel }) : t('checkout.settle.title')
      }
      subtitle={
        tableLine
          ? t('checkout.settle.billedUpTo', { minutes: tableLine.billedMinutes, time })
          : t('checkout.counterSale')
      }
    >
      <IconButton icon="tag" label={t('checkout.settle.menu')} onPress={onOpenMenu} />
    </ScreenHeader>
  );
}

export function SettleForm({ session, isSynced, settlement, paymentDraft }) {
  const { t } = useFormat();
  const { isTablet } = useLayout();
  const form = useSettleForm({ session, isSynced, settlement, paymentDraft });
  const { quote, bill, plan } = form;
  const voucherActions = useVoucherActions({ session, amountDue: bill.amountDue, plan, paymentDraft });
  const [sheetName, setSheetName] = useState(null);
  const [isTypingReference, setIsTypingReference] = useState(false);
  const hasMobilePayment = plan.payments.some(({ method }) => method === 'mobile');
  // The reference opens the system's keyboard, which needs the keypad's room.
  const isKeyboardOpen = hasMobilePayment && isTypingReference;
  const [handleEnter] = useAction(form.blocker === 'amountChanged' ? quote.confirmAmount : form.submitDraft);

  const billPane = isTablet && (
    <Screen header={<ScreenHeader title={getBillTitle(t, session)} subtitle={session.member?.name} onBack={null} />}>
      <BillCard session={session} totals={quote.totals} />
    </Screen>
  );
  return (
    <SplitView detail={billPane}>
      <Screen
        scroll={false}
        maxWidth={sizes.sheetWidth}
        header={<SettleHeader session={session} quote={quote} onOpenMenu={() => setSheetName('menu')} />}
        footer={<SettleFooter session={session} form={form} onChooseMember={() => setSheetName('member')} />}
      >
        <KeypadLayout keypad={!isKeyboardOpen && <Keypad onPressKey={paymentDraft.pressKey} />}>
          <AmountDue session={session} totals={quote.totals} />
          <SplitBar plan={plan} />
          <SettleNotices session={session} quote={quote} settlement={settlement} onOpenSheet={setSheetName} />
          <PaymentRows
            session={session}
            form={form}
            paymentDraft={paymentDraft}
            onEnter={handleEnter}
            onRemoveVoucher={voucherActions.removeVoucher}
            onOpenSheet={setSheetName}
          />
          {hasMobilePayment && (
            <PaymentReferenceField
              value={paymentDraft.draft.reference}
              onChangeText={paymentDraft.setReference}
              onSubmitEditing={handleEnter}
              onFocus={() => setIsTypingReference(true)}
              onBlur={() => setIsTypingReference(false)}
            />
          )}
        </KeypadLayout>
        <SettleSheets
          sheetName={sheetName}
          session={session}
          quote={quote}
          onVoucher={voucherActions.addVoucher}
          onChangeSheet={setSheetName}
        />
        {form.isPinRequested && <PinSheet onSubmit={form.submitPin} onClose={form.cancelPin} />}
      </Screen>
    </SplitView>
  );
}
