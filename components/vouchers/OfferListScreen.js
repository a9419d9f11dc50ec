import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../lib/design/tokens';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/**
 * The list of deals or of packages. `textKey` is the group of its texts, `getRowProps(offer)` gives a ListRow's props,
 * and `EditSheet` takes `{ offer, onClose }`, with a null `offer` for a new one.
 */
export function OfferListScreen({ textKey, icon, resource, getRowProps, EditSheet }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const withdrawnProps = { tone: 'neutral', valueColor: 'muted', valueDetail: t('vouchers.withdrawn') };
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t(`${textKey}.title`)} subtitle={t(`${textKey}.subtitle`)} />}
      footer={<Button flex={1} icon="plus" label={t(`${textKey}.add`)} onPress={() => setEditing({ offer: null })} />}
    >
      <ResourceList
        resource={resource}
        empty={{ icon, title: t(`${textKey}.empty`), message: t(`${textKey}.emptyHint`) }}
        renderItem={(offer) => (
          <ListRow
            icon={icon}
            title={offer.name}
            {...getRowProps(offer)}
            {...(!offer.active && withdrawnProps)}
            onPress={() => setEditing({ offer })}
          />
        )}
      />
      {editing && <EditSheet offer={editing.offer} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
