import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';

const STATUS_TONES = { pending: 'warning', approved: 'accent', rejected: 'danger' };

export function RequestStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`approvals.status.${status}`)} tone={STATUS_TONES[status]} />;
}
