import { scaleAmount, toCents } from '../../domain/money.js';
import { queryPackages } from '../../domain/queries/vouchers.js';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { RuleListScreen } from '../promotions/RuleListScreen';
import { OfferRow } from './OfferRow';
import { PackageSheet } from './PackageSheet';

export function PackagesScreen() {
  const { formatMoney, formatMinutes, formatRate } = useFormat();
  return (
    <RuleListScreen
      textKey="vouchers.packages"
      icon="clock"
      resource={useCollection(queryPackages())}
      renderRow={(offer, onPress) => (
        <OfferRow
          offer={offer}
          icon="clock"
          subtitle={formatMinutes(offer.minutes)}
          value={formatMoney(offer.price)}
          valueDetail={formatRate(toCents(scaleAmount(offer.price, 60, offer.minutes)))}
          onPress={onPress}
        />
      )}
      EditorSheet={PackageSheet}
    />
  );
}
