import { router } from 'expo-router';
import { isUnsettled } from '../../domain/sessions/session.js';
import { calculateSessionTotals } from '../../domain/sessions/sessionTotals.js';
import { MINUTE_MS } from '../../domain/time.js';
import { useReceiptOutput } from '../../hooks/checkout/useReceiptOutput';
import { useKeyDown } from '../../hooks/sessions/useKeyDown';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { listDetailRows } from '../../lib/checkout/describeBill';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { BillCard } from '../checkout/BillCard';
import { ValueRows } from '../checkout/ValueRows';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { BillMenu } from './BillMenu';
import { BillSummary } from './BillSummary';

function BillContent({ session, isNew }) {
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const totals = session.receipt ?? calculateSessionTotals(session, now);
  const detailRows = listDetailRows(format, session);
  return (
    <>
      <BillSummary session={session} amountDue={totals.amountDue} isNew={isNew} />
      <BillCard session={session} totals={totals} />
      {detailRows.length > 0 && (
        <Card isSubtle>
          <ValueRows rows={detailRows} />
        </Card>
      )}
    </>
  );
}

/** Any bill of any date. `isNew` is the receipt that follows a settlement. `onBack={null}` is for a detail pane. */
export function BillScreen({ storeId, sessionId, isNew = false, onBack }) {
  const { t } = useFormat();
  const { can, selectStore } = useStaff();
  const resource = useServerQuery('getBill', { storeId, sessionId });
  const session = resource.data?.session;
  const receipt = session?.receipt;
  const { printReceipt, shareReceipt } = useReceiptOutput(session, { isCopy: !isNew });

  function handleDone() {
    router.dismissTo(can('table.operate') ? '/tables' : '/');
  }

  // With no control focused, Enter finishes a new receipt. A held key does not, or it would hide the change to give.
  useKeyDown(({ key, repeat, target }) => {
    if (isNew && receipt && key === 'Enter' && !repeat && target.tagName === 'BODY') handleDone();
  });

  function handleOpenOrder() {
    selectStore(storeId);
    router.push(`/order/${sessionId}`);
  }

  const header = (
    <ScreenHeader
      title={session ? getBillTitle(t, session) : t('checkout.bill')}
      subtitle={receipt && t('checkout.receiptNumber', { number: receipt.number })}
      onBack={isNew ? handleDone : onBack}
    >
      {receipt && <IconButton icon="share" label={t('common.share')} onPress={shareReceipt} />}
      {session && <BillMenu session={session} />}
    </ScreenHeader>
  );
  const buttons = [
    receipt && {
      label: t(isNew ? 'common.print' : 'checkout.reprint'),
      icon: 'printer',
      variant: isNew ? 'secondary' : 'primary',
      onPress: printReceipt,
    },
    session &&
      isUnsettled(session) &&
      can('table.operate') && { label: t('checkout.openOrder'), onPress: handleOpenOrder },
    isNew && { label: t('common.done'), onPress: handleDone },
  ].filter(Boolean);

  return (
    <Screen
      maxWidth={sizes.sheetWidth}
      header={header}
      footer={buttons.length > 0 && buttons.map((button) => <Button key={button.label} flex={1} {...button} />)}
      onRefresh={resource.retry}
    >
      <ResourceView resource={resource}>{() => <BillContent session={session} isNew={isNew} />}</ResourceView>
    </Screen>
  );
}
