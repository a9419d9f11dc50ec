import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getBillRoute } from '../../lib/checkout/billLabels';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';

/** `description` is the entry in words, from `useAuditText`. */
export function AuditEntrySheet({ entry: { sessionId, storeId, input }, description, onClose }) {
  const { t } = useTranslation();
  const { action, userName, storeName, time, facts } = description;

  const links = [
    sessionId && { name: 'openBill', icon: 'file-text', route: getBillRoute({ id: sessionId, storeId }) },
    input.memberId && { name: 'openMember', icon: 'user', route: `/member/${input.memberId}` },
    input.userId && { name: 'openStaff', icon: 'user', route: `/staff/${input.userId}` },
  ].filter(Boolean);

  function openRoute(route) {
    onClose();
    router.push(route);
  }

  return (
    <Sheet title={action} subtitle={time} onClose={onClose}>
      <Card isSubtle>
        <ValueRow label={t('audit.by')} value={userName} />
        {storeName && <ValueRow label={t('common.store')} value={storeName} />}
        {facts.map(({ field, text }) => (
          <ValueRow key={field} label={t(`audit.fields.${field}`)} value={text} />
        ))}
      </Card>
      {links.map(({ name, icon, route }) => (
        <Button
          key={name}
          variant="secondary"
          icon={icon}
          label={t(`audit.${name}`)}
          onPress={() => openRoute(route)}
        />
      ))}
    </Sheet>
  );
}
