import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumSlotCounts } from '../../domain/bookings/match.js';
import { saveMatchSchema } from '../../domain/bookings/schemas.js';
import { getWallClock } from '../../domain/time.js';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useDocument } from '../../hooks/useSubscription';
import { useSaveForm } from '../../hooks/useSaveForm';
import { goBack } from '../../lib/navigation';
import { useStaff } from '../../providers/StaffContext';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ResourceScreen } from '../ui/ResourceScreen';
import { MatchSlotsField } from './MatchSlotsField';

function toSlotValues({ id, startAt, capacity }, timezone) {
  const { date, time } = getWallClock({ timestampMs: startAt, timezone });
  return { slotId: id, date, time, capacity };
}

function CancelMatchButton({ match }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const cancelMatch = useCommand('cancelMatch');
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm() {
    await cancelMatch({ storeId: match.storeId, matchId: match.id });
    showSuccess(t('errors.MATCH_CANCELLED'));
    goBack();
  }

  return (
    <>
      <Button variant="danger" label={t('bookings.cancelMatch')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('bookings.cancelMatchTitle', { name: match.name })}
          message={t('bookings.cancelMatchHint', { count: sumSlotCounts(match.slots).bookedCount })}
          confirmLabel={t('bookings.cancelMatch')}
          cancelLabel={t('bookings.keep')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function MatchForm({ match }) {
  const { t } = useTranslation();
  const { store: selectedStore, chainStores } = useStaff();
  const store = chainStores.find(({ id }) => id === match?.storeId) ?? selectedStore;
  const form = useSaveForm({
    commandName: 'saveMatch',
    schema: saveMatchSchema,
    input: { storeId: store.id, matchId: match?.id },
    initialValues: {
      name: match?.name ?? '',
      note: match?.note ?? '',
      slots: match?.slots.map((slot) => toSlotValues(slot, store.timezone)) ?? [],
    },
    onClose: goBack,
  });
  return (
    <FormScreen form={form} title={match?.name ?? t('bookings.newMatch')} subtitle={store.name}>
      <TextField name="name" label={t('common.name')} />
      <TextField name="note" label={t('bookings.details')} hint={t('bookings.detailsHint')} multiline />
      <MatchSlotsField />
      {match && <CancelMatchButton match={match} />}
    </FormScreen>
  );
}

/** Creates a match, or edits the match `matchId`. */
export function EditMatchScreen({ matchId }) {
  const { t } = useTranslation();
  const resource = useDocument(matchId ? `matches/${matchId}` : null);
  if (!matchId) return <MatchForm />;
  return (
    <ResourceScreen title={t('bookings.match')} resource={resource}>
      {(match) => <MatchForm match={match} />}
    </ResourceScreen>
  );
}
