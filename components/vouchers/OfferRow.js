import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';

/** A deal or a package. The other props describe it while it is on sale. */
export function OfferRow({ offer, ...props }) {
  const { t } = useTranslation();
  const withdrawnProps = { tone: 'neutral', valueColor: 'muted', valueDetail: t('vouchers.withdrawn') };
  return <ListRow title={offer.name} {...props} {...(!offer.active && withdrawnProps)} />;
}
