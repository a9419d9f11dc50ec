import { useEffect } from 'react';
import { getPackageMinutesLeft, isPackageEnding } from '../../domain/sessions/sessionClock.js';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { playHaptic } from '../../lib/services/haptics';
import { Banner } from '../ui/Banner';

/** Names the tables whose package is in its last minutes, and vibrates when that list changes. */
export function PackageAlert({ sessions }) {
  const { t } = useFormat();
  const labels = useClockValue((now) =>
    sessions
      .filter((session) => {
        const minutesLeft = getPackageMinutesLeft(session, now);
        return session.status === 'open' && minutesLeft > 0 && isPackageEnding(minutesLeft);
      })
      .map(({ tableLabel }) => tableLabel)
      .sort()
      .join(', '),
  );

  useEffect(() => {
    if (labels) playHaptic('success');
  }, [labels]);

  return labels ? <Banner tone="warning" icon="bell" message={t('tables.packageEnding', { labels })} /> : null;
}
