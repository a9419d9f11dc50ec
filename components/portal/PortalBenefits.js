import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

const ICON_BY_BENEFIT = { card: 'credit-card', tables: 'grid', matches: 'award' };

export function PortalBenefits() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(ICON_BY_BENEFIT).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`portal.benefits.${name}.title`)}
          subtitle={t(`portal.benefits.${name}.hint`)}
        />
      ))}
    </RowGroup>
  );
}
