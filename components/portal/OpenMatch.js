import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHallFormat } from '../../hooks/portal/useHallFormat';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { useMembership } from '../../providers/MembershipContext';
import { Badge } from '../ui/Badge';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

const TONE_BY_STATE = { open: 'accent', booked: 'info', full: 'neutral' };

function getSlotState(slot, bookings) {
  if (bookings.some(({ slotId }) => slotId === slot.id)) return 'booked';
  return slot.freeCount > 0 ? 'open' : 'full';
}

/** A match with its slots. `bookings` are the member's own. */
export function OpenMatch({ match, bookings }) {
  const { t } = useTranslation();
  const { chainId } = useMembership();
  const { showSuccess } = useFeedback();
  const { getStoreName, formatPeriod } = useHallFormat();
  const bookOwnMatch = useCommand('bookOwnMatch');
  const [chosenSlot, setChosenSlot] = useState(null);
  const storeName = getStoreName(match.storeId);

  async function handleConfirm() {
    await bookOwnMatch({ chainId, matchId: match.id, slotId: chosenSlot.id });
    showSuccess(t('portal.matches.success'));
  }

  return (
    <>
      <RowGroup>
        <ListRow icon="award" tone="warning" title={match.name} subtitle={joinDetails([storeName, match.note])} />
        {match.slots.map((slot) => {
          const state = getSlotState(slot, bookings);
          return (
            <ListRow
              key={slot.id}
              title={formatPeriod(slot, match.storeId)}
              subtitle={t('bookings.placesLeft', { count: slot.freeCount })}
              trailing={<Badge label={t(`portal.matches.states.${state}`)} tone={TONE_BY_STATE[state]} />}
              onPress={state === 'open' ? () => setChosenSlot(slot) : undefined}
            />
          );
        })}
      </RowGroup>
      {chosenSlot && (
        <ConfirmSheet
          title={match.name}
          message={joinDetails([formatPeriod(chosenSlot, match.storeId), storeName])}
          confirmLabel={t('portal.matches.book')}
          onConfirm={handleConfirm}
          onClose={() => setChosenSlot(null)}
        >
          {match.note ? <Text>{match.note}</Text> : null}
        </ConfirmSheet>
      )}
    </>
  );
}
