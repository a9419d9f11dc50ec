import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { discardCommands, listMovableCommands } from '../../lib/sync/rejectedCommands';
import { useRuntime } from '../../providers/AccountProvider';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { MoveCommandsSheet } from './MoveCommandsSheet';
import { QueuedCommandRow } from './QueuedCommandRow';

const MAX_LISTED_COMMANDS = 20;

/** The refused commands of one bill, with their reasons and the two ways to resolve them. */
export function RejectedBillCard({ title, commands }) {
  const { t, formatError } = useFormat();
  const { commandLog } = useRuntime();
  const { store, stores, selectStore } = useStaff();
  const [sheetName, setSheetName] = useState(null);
  const { storeId } = commands[0].input;
  const causes = commands.filter(({ error }) => error.reason !== 'DEPENDENCY_REJECTED');
  const reasons = new Set((causes.length > 0 ? causes : commands).map(({ error }) => formatError(error)));
  const canMove = listMovableCommands(commands).length > 0 && stores.some(({ id }) => id === storeId);
  const unlistedCount = commands.length - MAX_LISTED_COMMANDS;

  function handleMove() {
    if (storeId !== store.id) selectStore(storeId);
    setSheetName('move');
  }

  return (
    <Card>
      <Text variant="section">{title}</Text>
      {[...reasons].map((reason) => (
        <Banner key={reason} tone="danger" message={reason} />
      ))}
      <Column gap="none">
        {commands.slice(0, MAX_LISTED_COMMANDS).map((command) => (
          <QueuedCommandRow key={command.requestId} command={command} />
        ))}
        {unlistedCount > 0 && <Text color="muted">{t('sync.more', { count: unlistedCount })}</Text>}
      </Column>
      <Row align="stretch">
        <Button flex={1} variant="secondary" label={t('forms.discard')} onPress={() => setSheetName('discard')} />
        {canMove && <Button flex={2} label={t('sync.move')} onPress={handleMove} />}
      </Row>
      {sheetName === 'move' && <MoveCommandsSheet commands={commands} onClose={() => setSheetName(null)} />}
      {sheetName === 'discard' && (
        <ConfirmSheet
          title={t('sync.discardTitle', { count: commands.length })}
          message={t('sync.discardHint')}
          confirmLabel={t('forms.discard')}
          isDestructive
          onConfirm={() => discardCommands(commandLog, commands)}
          onClose={() => setSheetName(null)}
        />
      )}
    </Card>
  );
}
