import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { memberSizes } from '../../lib/design/members';
import { spacing } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ExchangeSheet } from './ExchangeSheet';
import { PointsSheet } from './PointsSheet';
import { TopupSheet } from './TopupSheet';

const ACTIONS = [
  { name: 'topUp', icon: 'plus-circle', access: 'member.topup', Sheet: TopupSheet },
  { name: 'points', icon: 'star', access: ['member.topup', 'member.adjust'], Sheet: PointsSheet },
  { name: 'coupon', icon: 'tag', access: 'promotion.manage', pathname: '/coupons/edit' },
  { name: 'exchange', icon: 'repeat', access: 'member.exchange', Sheet: ExchangeSheet },
];
const TILE_STYLE = {
  flex: 1,
  minHeight: memberSizes.actionTile,
  paddingHorizontal: spacing.xxs,
  paddingVertical: spacing.xs,
  alignItems: 'center',
  justifyContent: 'center',
};

export function MemberActions({ member }) {
  const { t } = useTranslation();
  const { can } = useStaff();
  const [openAction, setOpenAction] = useState(null);
  const actions = ACTIONS.filter(({ access }) => can(access));
  if (actions.length === 0) return null;

  function handlePress(action) {
    if (action.Sheet) setOpenAction(action);
    else router.push({ pathname: action.pathname, params: { memberIds: member.id } });
  }

  return (
    <>
      <Row align="stretch">
        {actions.map((action) => (
          <Card
            key={action.name}
            isSubtle
            gap="xxs"
            label={t(`members.actions.${action.name}`)}
            style={TILE_STYLE}
            onPress={() => handlePress(action)}
          >
            <Icon name={action.icon} size="large" color="accent" />
            <Text variant="meta" fit>
              {t(`members.actions.${action.name}`)}
            </Text>
          </Card>
        ))}
      </Row>
      {openAction && <openAction.Sheet member={member} onClose={() => setOpenAction(null)} />}
    </>
  );
}
