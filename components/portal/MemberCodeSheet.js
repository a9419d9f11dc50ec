import { useTranslation } from 'react-i18next';
import { buildMemberCode } from '../../domain/members/memberCode.js';
import { formatPhone } from '../../domain/phone.js';
import { useMembership } from '../../providers/MembershipContext';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { QrCode } from './QrCode';

export function MemberCodeSheet({ onClose }) {
  const { t } = useTranslation();
  const { hall, member } = useMembership();
  return (
    <Sheet title={t('members.code')} subtitle={t('portal.codeHint')} onClose={onClose}>
      <QrCode text={buildMemberCode(member.id)} label={t('members.code')} />
      <Text variant="section" align="center">
        {member.name}
      </Text>
      <Text color="muted" align="center">
        {formatPhone(member.phone, hall.country)}
      </Text>
    </Sheet>
  );
}
