import { scaleAmount, toCents } from '../../domain/money.js';
import { queryPackages } from '../../domain/queries/vouchers.js';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { OfferListScreen } from './OfferListScreen';
import { PackageSheet } from './PackageSheet';

export function PackagesScreen() {
  const { formatMoney, formatMinutes, formatRate } = useFormat();
  return (
    <OfferListScreen
      textKey="vouchers.packages"
      icon="clock"
      resource={useCollection(queryPackages())}
      EditSheet={PackageSheet}
      getRowProps={({ minutes, price }) => ({
        subtitle: formatMinutes(minutes),
        value: formatMoney(price),
        valueDetail: formatRate(toCents(scaleAmount(price, 60, minutes))),
      })}
    />
  );
}
