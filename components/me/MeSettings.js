import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIdentifier } from '../../domain/accounts/identifier.js';
import { usePreferences } from '../../providers/PreferencesProvider';
import { useStaff } from '../../providers/StaffContext';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';

function SheetRow({ Sheet, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow tone="neutral" onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && <Sheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** One of this device's preferences. Its texts are `me.preferences.<name>` in the locale files. */
function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`me.preferences.${name}.title`);
  const getLabel = (value) => t(`me.preferences.${name}.${value}`);
  return (
    <>
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={getLabel(preferences[name])}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={preferences[name]}
          onSelect={(value) => updatePreferences({ [name]: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MeSettings() {
  const { t } = useTranslation();
  const { user, chain, can } = useStaff();
  return (
    <>
      <SectionHeader title={t('me.sections.settings')} />
      <RowGroup>
        <SheetRow
          Sheet={ProfileSheet}
          icon="user"
          title={t('me.profile')}
          subtitle={formatIdentifier(user.email ?? user.phone, chain.country)}
        />
        <SheetRow Sheet={PasswordSheet} icon="lock" title={t('me.password')} subtitle={t('me.passwordHint')} />
        <PreferenceRow name="theme" icon="sun" values={['system', 'light', 'dark']} />
        <PreferenceRow name="language" icon="globe" values={['system', 'en', 'zh']} />
        {can('table.settle') && <PreferenceRow name="paperWidthMm" icon="printer" values={[58, 80]} />}
      </RowGroup>
    </>
  );
}
