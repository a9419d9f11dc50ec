import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { STOCK_ACTIONS } from '../../lib/stock/stockRoutes';
import { Card } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const CARD_STYLE = { alignItems: 'center', paddingHorizontal: 0 };

/** Opens the stock forms with the route parameters `params`. */
export function StockShortcuts({ params }) {
  const { t } = useTranslation();
  return (
    <Grid columnCount={STOCK_ACTIONS.length}>
      {STOCK_ACTIONS.map(({ name, icon, tone, pathname }) => (
        <Card
          key={name}
          isSubtle
          gap="xxs"
          label={t(`stock.actions.${name}`)}
          style={CARD_STYLE}
          onPress={() => router.push({ pathname, params })}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="control" fit>
            {t(`stock.actions.${name}`)}
          </Text>
        </Card>
      ))}
    </Grid>
  );
}
