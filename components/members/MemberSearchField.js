import { useTranslation } from 'react-i18next';
import { parseMemberCode } from '../../domain/members/memberCode.js';
import { useMemberCodeLookup } from '../../hooks/members/useMemberCodeLookup';
import { useAction } from '../../hooks/useAction';
import { ScanButton } from '../ui/ScanButton';
import { SearchField } from '../ui/SearchField';

/** `onScan(sessionMember)` follows a member code from the camera, or from a USB scanner that types into the field. */
export function MemberSearchField({ value, onChangeText, onScan }) {
  const { t } = useTranslation();
  const findMemberByCode = useMemberCodeLookup();

  async function handleCode(code) {
    await onScan(await findMemberByCode(code));
  }

  const [handleSubmit] = useAction(async () => {
    if (!parseMemberCode(value)) return;
    onChangeText('');
    await handleCode(value);
  });

  return (
    <SearchField
      label={t('members.search')}
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={handleSubmit}
      trailing={<ScanButton title={t('members.scan')} label={t('members.code')} onCode={handleCode} />}
    />
  );
}
