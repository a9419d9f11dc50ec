import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../domain/phone.js';
import { useStaff } from '../../providers/StaffContext';
import { ValueRow } from '../ui/ValueRow';

export function ContactRows({ staffUser: { email, phone } }) {
  const { t } = useTranslation();
  const { chain } = useStaff();
  return (
    <>
      {email && <ValueRow label={t('signIn.identifier.email')} value={email} />}
      {phone && <ValueRow label={t('signIn.identifier.phone')} value={formatPhone(phone, chain.country)} />}
    </>
  );
}
