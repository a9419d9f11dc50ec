import { queryInbox } from '../../domain/queries/core.js';
import { useInboxActions } from '../../hooks/inbox/useInboxActions';
import { useUnreadMessages } from '../../hooks/inbox/useUnreadMessages';
import { useFormat } from '../../hooks/useFormat';
import { usePagedCollection } from '../../hooks/useSubscription';
import { sizes } from '../../lib/design/tokens';
import { useStaff } from '../../providers/StaffContext';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

// By the part of the message key that follows `notifications.`.
const APPEARANCE_BY_TOPIC = {
  requested: { icon: 'check-square', tone: 'warning' },
  approved: { icon: 'check', tone: 'accent' },
  rejected: { icon: 'x', tone: 'danger' },
  lowStock: { icon: 'package', tone: 'held' },
  outOfStock: { icon: 'package', tone: 'danger' },
  payslipReady: { icon: 'credit-card', tone: 'accent' },
};
const DEFAULT_APPEARANCE = { icon: 'bell', tone: 'info' };

export function InboxScreen() {
  const { t, formatMessage, formatDateTime } = useFormat();
  const { user } = useStaff();
  const messages = usePagedCollection(queryInbox({ userId: user.id }));
  const unreadIds = useUnreadMessages().map(({ id }) => id);
  const { markRead, openMessage } = useInboxActions();

  function renderMessage(message) {
    const { title, body, createdAt, readAt, route } = message;
    return (
      <ListRow
        {...(APPEARANCE_BY_TOPIC[title.key.split('.')[1]] ?? DEFAULT_APPEARANCE)}
        title={formatMessage(title.key, title.params)}
        subtitle={`${formatMessage(body.key, body.params)}\n${formatDateTime(createdAt)}`}
        trailing={readAt === null && <Badge label={t('inbox.new')} tone="info" />}
        hasChevron={Boolean(route) && readAt !== null}
        onPress={() => openMessage(message)}
      />
    );
  }

  const footer = unreadIds.length > 0 && (
    <Button
      flex={1}
      variant="secondary"
      icon="check"
      label={t('inbox.markAllRead')}
      onPress={() => markRead(unreadIds)}
    />
  );
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('inbox.title')} />}
      footer={footer}
    >
      <ResourceList
        resource={messages}
        renderItem={renderMessage}
        empty={{ icon: 'bell', title: t('inbox.empty'), message: t('inbox.emptyHint') }}
      />
    </Screen>
  );
}
