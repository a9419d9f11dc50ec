import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { ListRow } from '../ui/ListRow';

/** `detail` is the bill's name in a list of several bills, or the reason for a refusal. */
export function QueuedCommandRow({ command, detail, ...props }) {
  const { t, formatTime } = useFormat();
  const { commandName, subject, input } = command;
  const shownSubject = commandName === 'openSession' ? null : subject;
  return (
    <ListRow
      title={joinDetails([t(`commands.${commandName}`), shownSubject])}
      subtitle={joinDetails([formatTime(input.occurredAt), detail])}
      {...props}
    />
  );
}
