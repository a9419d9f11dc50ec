import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const STATUS_TONES = { pending: 'warning', approved: 'accent', rejected: 'danger', withdrawn: 'neutral' };

export function RequestStatusBadge({ request }) {
  const { t } = useTranslation();
  const status = request.isWithdrawn ? 'withdrawn' : request.status;
  return <Badge label={t(`approvals.status.${status}`)} tone={STATUS_TONES[status]} />;
}
