import { useState } from 'react';
import { listPaymentCorrections } from '../../domain/sessions/payments.js';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { getBillTitle } from '../../lib/checkout/billLabels';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useStaff } from '../../providers/StaffContext';
import { BillHistorySheet } from '../checkout/BillHistorySheet';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { CorrectPaymentSheet } from './CorrectPaymentSheet';
import { ReverseSheet } from './ReverseSheet';

const PAPER_WIDTHS_MM = [58, 80];

function PaperWidthSheet({ onClose }) {
  const { t } = useFormat();
  const { showSuccess } = useFeedback();
  const { preferences, updatePreferences } = usePreferences();

  async function handleSelect(paperWidthMm) {
    await updatePreferences({ paperWidthMm });
    showSuccess(t('common.saved'));
  }

  return (
    <OptionSheet
      title={t('checkout.billMenu.paper')}
      options={PAPER_WIDTHS_MM.map((width) => ({ value: width, label: t('checkout.paperWidth', { width }) }))}
      value={preferences.paperWidthMm}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  history: BillHistorySheet,
  paper: PaperWidthSheet,
  correct: CorrectPaymentSheet,
  reverse: ReverseSheet,
};

/** The header button of a bill, with the sheets that it opens. */
export function BillMenu({ session }) {
  const { t } = useFormat();
  const { can } = useStaff();
  const { paperWidthMm } = usePreferences().preferences;
  const [sheetName, setSheetName] = useState(null);
  const { receipt } = session;
  const isCorrectable = receipt && !session.isArchived && can('session.reverse');
  const options = [
    { value: 'history', icon: 'list', tone: 'info' },
    receipt && {
      value: 'paper',
      icon: 'printer',
      tone: 'neutral',
      detail: t('checkout.paperWidth', { width: paperWidthMm }),
    },
    isCorrectable &&
      listPaymentCorrections(receipt).length > 0 && { value: 'correct', icon: 'repeat', tone: 'warning' },
    isCorrectable && { value: 'reverse', icon: 'rotate-ccw', tone: 'danger' },
  ]
    .filter(Boolean)
    .map((option) => ({ ...option, label: t(`checkout.billMenu.${option.value}`) }));
  const OpenSheet = options.some(({ value }) => value === sheetName) ? SHEETS[sheetName] : null;
  const handleClose = () => setSheetName(null);

  return (
    <>
      <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <OptionSheet title={getBillTitle(t, session)} options={options} onSelect={setSheetName} onClose={handleClose} />
      )}
      {OpenSheet && <OpenSheet session={session} onClose={handleClose} />}
    </>
  );
}
