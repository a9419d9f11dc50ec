import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../lib/design/tokens';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { OrderLines } from './OrderLines';
import { TimerCard } from './TimerCard';

const STYLES = {
  scroller: { flex: 1, marginHorizontal: -spacing.md },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  hint: { flexGrow: 1, justifyContent: 'center' },
};

function NoLines() {
  const { t } = useFormat();
  return (
    <Column gap="xs" align="center" style={STYLES.hint}>
      <Icon name="coffee" size="large" color="muted" />
      <Text color="muted" align="center">
        {t('order.noLines')}
      </Text>
    </Column>
  );
}

/** The timer and the bill's lines. It scrolls to a line that has just been added. */
export function OrderBill({ session, totals, goods, onAddGoods }) {
  const { t, formatMessage } = useFormat();
  const lineCount = session.lines.length;
  const scrollerRef = useRef(null);
  const shownLineCountRef = useRef(lineCount);

  function handleContentSizeChange() {
    if (lineCount > shownLineCountRef.current) scrollerRef.current.scrollToEnd();
    shownLineCountRef.current = lineCount;
  }

  return (
    <ScrollView
      ref={scrollerRef}
      keyboardShouldPersistTaps="handled"
      style={STYLES.scroller}
      contentContainerStyle={STYLES.content}
      onContentSizeChange={handleContentSizeChange}
    >
      {session.hasTableTime && <TimerCard session={session} totals={totals} />}
      {session.note !== '' && <Banner tone="neutral" icon="edit-3" message={session.note} />}
      {session.reversal && <Banner tone="warning" message={formatMessage('checkout.reverse.note', session.reversal)} />}
      {session.pendingReduction && <Banner icon="clock" message={t('order.awaitingApproval')} />}
      <OrderLines session={session} totals={totals} goods={goods} onAddGoods={onAddGoods} />
      {lineCount === 0 && !session.package && goods.length > 0 && <NoLines />}
    </ScrollView>
  );
}
