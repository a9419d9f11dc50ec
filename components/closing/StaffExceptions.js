import { useState } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { formatExceptionKind } from '../../lib/closing/formatClosing';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { Avatar } from '../ui/Avatar';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';

function ExceptionRow({ exception }) {
  const { t, formatMoney, formatMinutes, formatTime } = useFormat();
  const { kind, at, subject, reason, amount, minutes } = exception;
  const duration = minutes === null ? undefined : formatMinutes(minutes);
  return (
    <ListRow
      title={t(`closing.exceptionKinds.${kind}`)}
      subtitle={joinDetails([formatTime(at), subject, reason])}
      value={amount === null ? duration : formatMoney(amount)}
    />
  );
}

function ExceptionSheet({ group, onClose }) {
  const { t } = useFormat();
  const { userName, count, items } = group;
  return (
    <Sheet title={userName} subtitle={t('closing.exceptionCount', { count })} onClose={onClose}>
      {items.length < count && <Banner message={t('closing.latestExceptions', { limit: items.length })} />}
      <RowGroup>
        {items.map((exception) => (
          <ExceptionRow key={exception.id} exception={exception} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function StaffExceptions({ exceptionsByStaff }) {
  const format = useFormat();
  const { t } = format;
  const [selectedGroup, setSelectedGroup] = useState(null);
  return (
    <>
      <SectionHeader title={t('closing.exceptions')} />
      <RowGroup>
        {exceptionsByStaff.length === 0 && (
          <ListRow icon="check" title={t('closing.noExceptions')} subtitle={t('closing.noExceptionsHint')} />
        )}
        {exceptionsByStaff.map((group) => (
          <ListRow
            key={group.userId}
            leading={<Avatar name={group.userName} tone="warning" />}
            title={group.userName}
            subtitle={joinDetails(group.kinds.map((kind) => formatExceptionKind(format, kind)))}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </RowGroup>
      {selectedGroup && <ExceptionSheet group={selectedGroup} onClose={() => setSelectedGroup(null)} />}
    </>
  );
}
