import { queryDeals } from '../../domain/queries/vouchers.js';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { DealSheet } from './DealSheet';
import { OfferListScreen } from './OfferListScreen';

export function DealsScreen() {
  const { t, formatMoney, formatMessage } = useFormat();
  return (
    <OfferListScreen
      textKey="vouchers.deals"
      icon="bookmark"
      resource={useCollection(queryDeals())}
      EditSheet={DealSheet}
      getRowProps={({ platform, packageId, faceValue, settleValue }) => ({
        subtitle: joinDetails([t(`platforms.${platform}`), packageId && t('vouchers.tableTime')]),
        value: formatMoney(faceValue),
        valueDetail: formatMessage('vouchers.deals.youGet', { amount: settleValue }),
      })}
    />
  );
}
