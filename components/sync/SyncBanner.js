import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { selectOfflineSince } from '../../state/connectionSlice';
import { Banner } from '../ui/Banner';

export function SyncBanner() {
  const { t, formatTime } = useFormat();
  const offlineSince = useSelector(selectOfflineSince);
  if (offlineSince === null) return null;
  return (
    <Banner tone="warning" icon="wifi-off" message={t('states.offlineSince', { time: formatTime(offlineSince) })} />
  );
}
