import { queryDeals } from '../../domain/queries/vouchers.js';
import { useFormat } from '../../hooks/useFormat';
import { useCollection } from '../../hooks/useSubscription';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { RuleListScreen } from '../promotions/RuleListScreen';
import { DealSheet } from './DealSheet';
import { OfferRow } from './OfferRow';

export function DealsScreen() {
  const { t, formatMoney, formatMessage } = useFormat();
  return (
    <RuleListScreen
      textKey="vouchers.deals"
      icon="bookmark"
      resource={useCollection(queryDeals())}
      renderRow={(deal, onPress) => (
        <OfferRow
          offer={deal}
          icon="bookmark"
          subtitle={joinDetails([t(`platforms.${deal.platform}`), deal.packageId && t('vouchers.tableTime')])}
          value={formatMoney(deal.faceValue)}
          valueDetail={formatMessage('vouchers.deals.youGet', { amount: deal.settleValue })}
          onPress={onPress}
        />
      )}
      EditorSheet={DealSheet}
    />
  );
}
