import { useTranslation } from 'react-i18next';
import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useStoreSessions } from '../../hooks/sessions/useStoreSessions';
import { useFeedback } from '../../hooks/useFeedback';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { formatSessionTitle } from '../../lib/sessions/formatSession';
import { moveCommands } from '../../lib/sync/rejectedCommands';
import { useRuntime } from '../../providers/AccountProvider';
import { OptionSheet } from '../ui/OptionSheet';

const NEW_SALE = 'new';

/** Moves the refused lines of one bill of the selected store to another. The bill now on the same table comes first. */
export function MoveCommandsSheet({ commands, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const runtime = useRuntime();
  const sessionCommands = useSessionCommands();
  const [{ input, tableLabel }] = commands;
  const isOnSameTable = (session) => session.tableId !== null && session.tableLabel === tableLabel;
  const sessions = (useStoreSessions(input.storeId).data ?? [])
    .filter(({ id }) => id !== input.sessionId)
    .sort((left, right) => isOnSameTable(right) - isOnSameTable(left) || left.startedAt - right.startedAt);

  async function handleSelect(sessionId) {
    const session = sessions.find(({ id }) => id === sessionId) ?? (await sessionCommands.createRetailSession());
    await moveCommands(runtime, commands, session);
    showSuccess(t('sync.moved', { bill: formatSessionTitle(t, session) }));
  }

  const sessionOptions = sessions.map((session) => ({
    value: session.id,
    label: formatSessionTitle(t, session),
    detail: joinDetails([isOnSameTable(session) && t('sync.sameTable'), session.member?.name, session.note]),
    icon: 'file-text',
  }));
  return (
    <OptionSheet
      title={t('sync.move')}
      subtitle={t('sync.moveHint')}
      options={[...sessionOptions, { value: NEW_SALE, label: t('sync.newSale'), icon: 'shopping-bag', tone: 'info' }]}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}
