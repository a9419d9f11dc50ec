import { useSessionCommands } from '../../hooks/sessions/useSessionCommands';
import { useFormat } from '../../hooks/useFormat';
import { playHaptic } from '../../lib/services/haptics';
import { QuickAddTile } from './QuickAddTile';

export function CoachTile({ coach, session }) {
  const { t, formatRate } = useFormat();
  const commands = useSessionCommands();

  async function handlePress() {
    await commands.startCoach(session, coach);
    playHaptic('tap');
  }

  return (
    <QuickAddTile
      name={coach.name}
      priceText={coach.isBusy ? t('order.coachBusy') : formatRate(coach.rateCentsPerHour)}
      label={t('order.startCoach', { name: coach.name })}
      disabled={coach.isBusy}
      onPress={handlePress}
    />
  );
}
