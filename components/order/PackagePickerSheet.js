import { useFormat } from '../../hooks/useFormat';
import { usePackages } from '../../hooks/vouchers/usePackages';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { OptionSheet } from '../ui/OptionSheet';

/** Calls `onSelect` with the `package` field of a session. */
export function PackagePickerSheet({ onSelect, onClose }) {
  const { t, formatMinutes, formatMoney } = useFormat();
  const packages = usePackages().data ?? [];

  function handleSelect(packageId) {
    const { id, name, minutes, price } = packages.find((candidate) => candidate.id === packageId);
    return onSelect({ id, name, minutes, price, voucherCode: null });
  }

  return (
    <OptionSheet
      title={t('order.choosePackage')}
      emptyMessage={t('order.noPackages')}
      options={packages.map(({ id, name, minutes, price }) => ({
        value: id,
        label: name,
        detail: joinDetails([formatMinutes(minutes), formatMoney(price)]),
        icon: 'clock',
        tone: 'warning',
      }))}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
