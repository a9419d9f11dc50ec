import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePendingRequestCount } from '../../hooks/approvals/usePendingRequestCount';
import { useClosingHint } from '../../hooks/closing/useClosingHint';
import { useLayout } from '../../hooks/useLayout';
import { BACK_OFFICE_LINKS, PEOPLE_LINKS, STORE_LINKS } from '../../lib/me/links';
import { useStaff } from '../../providers/StaffContext';
import { ActionTile } from '../ui/ActionTile';
import { Grid } from '../ui/Grid';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

function TileSection({ title, links }) {
  const { isTablet } = useLayout();
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Grid columnCount={isTablet ? 4 : 2}>
        {links.map(({ name, ...tile }) => (
          <ActionTile key={name} {...tile} />
        ))}
      </Grid>
    </>
  );
}

function RowSection({ title, links }) {
  if (links.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {links.map(({ name, ...row }) => (
          <ListRow key={name} {...row} tone="neutral" />
        ))}
      </RowGroup>
    </>
  );
}

/** The screens that the user may open, in groups. */
export function MeLinks() {
  const { t } = useTranslation();
  const { can } = useStaff();
  const pendingCount = usePendingRequestCount();
  const closingHint = useClosingHint();
  const liveDetails = {
    approvals: pendingCount > 0 && { badgeLabel: t('me.waiting', { pendingCount }) },
    dailyClose: closingHint.text && {
      subtitle: closingHint.text,
      badgeLabel: closingHint.isOverdue ? t('me.due') : null,
    },
  };

  function listPermittedLinks(links) {
    return links
      .filter(({ access }) => can(access))
      .map(({ name, route, icon, tone }) => ({
        name,
        icon,
        tone,
        title: t(`me.links.${name}.title`),
        subtitle: t(`me.links.${name}.subtitle`),
        onPress: () => router.push(route),
        ...liveDetails[name],
      }));
  }

  return (
    <>
      <TileSection title={t('me.sections.store')} links={listPermittedLinks(STORE_LINKS)} />
      <TileSection title={t('me.sections.people')} links={listPermittedLinks(PEOPLE_LINKS)} />
      <RowSection title={t('me.sections.backOffice')} links={listPermittedLinks(BACK_OFFICE_LINKS)} />
    </>
  );
}
