import { useCoaches } from '../../hooks/sessions/useCoaches';
import { useFormat } from '../../hooks/useFormat';
import { OptionSheet } from '../ui/OptionSheet';

export function CoachPickerSheet({ onSelect, onClose }) {
  const { t, formatRate } = useFormat();
  const coaches = useCoaches();
  const freeCoaches = coaches.filter(({ isBusy }) => !isBusy);
  return (
    <OptionSheet
      title={t('order.chooseCoach')}
      emptyMessage={t(coaches.length > 0 ? 'order.allCoachesBusy' : 'order.noCoaches')}
      options={freeCoaches.map(({ id, name, rateCentsPerHour }) => ({
        value: id,
        label: name,
        detail: formatRate(rateCentsPerHour),
        icon: 'award',
        tone: 'info',
      }))}
      onSelect={(coachId) => onSelect(freeCoaches.find(({ id }) => id === coachId))}
      onClose={onClose}
    />
  );
}
