import Feather from '@expo/vector-icons/Feather';
import { LinearGradient } from 'expo-linear-gradient';
import { getPaidInBalance } from '../../domain/members/cardBalance.js';
import { getTierProgress } from '../../domain/members/loyalty.js';
import { isPositiveAmount } from '../../domain/money.js';
import { useFormat } from '../../hooks/useFormat';
import { memberCardColors } from '../../lib/design/members';
import { iconSizes, radius, spacing } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatPoints } from '../../lib/members/formatPoints';
import { Column } from '../ui/Column';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const GRADIENT_PROPS = { colors: memberCardColors.gradient, start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const STYLES = {
  card: { padding: spacing.md, gap: spacing.lg, borderRadius: radius.large },
  text: { color: memberCardColors.text },
  mutedText: { color: memberCardColors.mutedText },
  tierText: { color: memberCardColors.tierText },
  tierBadge: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: memberCardColors.tierFill,
  },
};

function TierBadge({ tier }) {
  const { t, formatPercent } = useFormat();
  const discountText =
    isPositiveAmount(tier.discountPct) && t('members.percentOff', { percentage: formatPercent(tier.discountPct) });
  return (
    <Row gap="xxs" style={STYLES.tierBadge}>
      <Feather name="award" size={iconSizes.small} color={memberCardColors.tierText} aria-hidden />
      <Text variant="meta" numberOfLines={1} style={STYLES.tierText}>
        {joinDetails([tier.name, discountText])}
      </Text>
    </Row>
  );
}

/** Balance, points and tier progress, for staff and for the member. */
export function MemberCard({ member, tiers }) {
  const format = useFormat();
  const { t, formatMessage, formatMoney } = format;
  const { tier, nextTier, remainingAmount, fraction } = getTierProgress(tiers, member.lifetimeSpend);
  const progressText = nextTier
    ? formatMessage('members.toNextTier', { amount: remainingAmount, name: nextTier.name })
    : t('members.topTier');
  return (
    <LinearGradient {...GRADIENT_PROPS} style={STYLES.card}>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="label" style={STYLES.mutedText}>
            {t('members.balance')}
          </Text>
          {tier && <TierBadge tier={tier} />}
        </Row>
        <Text variant="figure" fit style={STYLES.text}>
          {formatMoney(member.balance)}
        </Text>
        <Text variant="meta" style={STYLES.mutedText}>
          {formatMessage('members.balanceParts', {
            paidInBalance: getPaidInBalance(member),
            bonusBalance: member.bonusBalance,
          })}
        </Text>
      </Column>
      <Column gap="xs">
        <Row justify="space-between" align="flex-end">
          <Text variant="meta" style={STYLES.text}>
            {formatPoints(format, member.points)}
          </Text>
          {tiers.length > 0 && (
            <Text variant="meta" align="right" style={STYLES.text}>
              {progressText}
            </Text>
          )}
        </Row>
        {tiers.length > 0 && (
          <ProgressBar
            fraction={fraction}
            label={progressText}
            fillColor={memberCardColors.tierFill}
            trackColor={memberCardColors.track}
          />
        )}
      </Column>
    </LinearGradient>
  );
}
