import { router } from 'expo-router';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout';
import { PROMOTION_SECTIONS } from '../../lib/promotions/destinations';
import { useStaff } from '../../providers/StaffContext';
import { ActionTile } from '../ui/ActionTile';
import { Grid } from '../ui/Grid';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';

export function PromotionsScreen() {
  const { t } = useTranslation();
  const { can, chain } = useStaff();
  const { isTablet } = useLayout();
  return (
    <Screen header={<ScreenHeader title={t('promotions.title')} subtitle={chain.name} />}>
      {Object.entries(PROMOTION_SECTIONS).map(([sectionName, destinations]) => (
        <Fragment key={sectionName}>
          <SectionHeader title={t(`promotions.sections.${sectionName}`)} />
          <Grid columnCount={isTablet ? 4 : 2}>
            {destinations
              .filter(({ access }) => can(access))
              .map(({ name, route, icon, tone }) => (
                <ActionTile
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(`promotions.destinations.${name}.title`)}
                  subtitle={t(`promotions.destinations.${name}.hint`)}
                  onPress={() => router.push(route)}
                />
              ))}
          </Grid>
        </Fragment>
      ))}
    </Screen>
  );
}
