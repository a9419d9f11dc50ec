import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';

/** `description` is the entry in words, from `useAuditText`. */
export function AuditEntrySheet({ entry: { sessionId, storeId, input }, description, onClose }) {
  const { t } = useTranslation();
  const { action, userName, storeName, time, facts } = description;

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
      {sessionId && (
        <Button
          variant="secondary"
          icon="file-text"
          label={t('audit.openBill')}
          onPress={() => openRoute({ pathname: `/bill/${sessionId}`, params: { storeId } })}
        />
      )}
      {input.memberId && (
        <Button
          variant="secondary"
          icon="user"
          label={t('audit.openMember')}
          onPress={() => openRoute(`/member/${input.memberId}`)}
        />
      )}
      {input.userId && (
        <Button
          variant="secondary"
          icon="user"
          label={t('audit.openStaff')}
          onPress={() => openRoute(`/staff/${input.userId}`)}
        />
      )}
    </Sheet>
  );
}
