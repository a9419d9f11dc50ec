import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useFormField';
import { useDocuments } from '../../hooks/useSubscription';
import { useStaff } from '../../providers/StaffContext';
import { MemberPickerSheet } from '../members/MemberPickerSheet';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Row';

/** The members in `memberIds`, each of whom gets a coupon of their own. */
export function RecipientsField() {
  const { t } = useTranslation();
  const { can } = useStaff();
  const { value: memberIds, error, setValue } = useFormField('memberIds');
  const members = useDocuments(memberIds.map((memberId) => `members/${memberId}`)).data?.filter(Boolean) ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const hint =
    memberIds.length > 0
      ? t('promotions.coupons.recipientCount', { count: memberIds.length })
      : t('promotions.coupons.anyoneHint');
  return (
    <Field label={t('promotions.coupons.recipients')} hint={hint} error={error}>
      <Row wrap style={{ rowGap: 0 }}>
        <Chip label={t('promotions.anyone')} isSelected={memberIds.length === 0} onPress={() => setValue([])} />
        {members.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            trailingIcon="x"
            isSelected
            accessibilityHint={t('common.remove')}
            onPress={() => setValue(memberIds.filter((memberId) => memberId !== id))}
          />
        ))}
        {can('member.view') && (
          <Chip icon="plus" label={t('promotions.coupons.addMember')} onPress={() => setIsPicking(true)} />
        )}
      </Row>
      {isPicking && (
        <MemberPickerSheet
          onSelect={({ id }) => setValue([...new Set([...memberIds, id])])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
