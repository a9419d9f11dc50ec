import { formatIdentifier } from '../../domain/accounts/identifier.js';
import { useAssignmentText } from '../../hooks/staff/useAssignmentText';
import { useInvitationFeedback } from '../../hooks/staff/useInvitationFeedback';
import { useCommand } from '../../hooks/useCommand';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useStaff } from '../../providers/StaffContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { ValueRow } from '../ui/ValueRow';

export function InvitationSheet({ invitation, onClose }) {
  const { t, language, formatDateTime } = useFormat();
  const { chain } = useStaff();
  const { getRoleName, getStoreNames } = useAssignmentText();
  const { showSuccess } = useFeedback();
  const showInvitationResult = useInvitationFeedback();
  const inviteStaff = useCommand('inviteStaff');
  const cancelInvitation = useCommand('cancelInvitation');
  const { id, name, identifier, roleId, storeIds, sentAt, isValid } = invitation;

  async function handleResend() {
    showInvitationResult(await inviteStaff({ name, identifier, roleId, storeIds, language }), invitation);
    onClose();
  }

  async function handleWithdraw() {
    await cancelInvitation({ invitationId: id });
    showSuccess(t('staff.invitationWithdrawn'));
    onClose();
  }

  const footer = (
    <>
      <Button flex={1} variant="danger" label={t('staff.withdraw')} onPress={handleWithdraw} />
      <Button flex={1} icon="send" label={t('staff.resend')} onPress={handleResend} />
    </>
  );
  return (
    <Sheet title={name} subtitle={formatIdentifier(identifier, chain.country)} footer={footer} onClose={onClose}>
      <Banner tone={isValid ? 'info' : 'warning'} message={t(isValid ? 'staff.invitedHint' : 'staff.expiredHint')} />
      <Card isSubtle>
        <ValueRow label={t('staff.role')} value={getRoleName(roleId)} />
        <ValueRow label={t('staff.stores')} value={getStoreNames(invitation)} />
        <ValueRow label={t('staff.sentAt')} value={formatDateTime(sentAt)} />
      </Card>
    </Sheet>
  );
}
