import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../lib/design/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/**
 * A chain-wide list of tiers, offers, rewards, deals or packages, each edited in `<EditorSheet rule onClose />`, where
 * a new `rule` is `{}`. Under `textKey` the locale files hold `title`, `hint`, `add`, `empty` and `emptyHint`.
 */
export function RuleListScreen({ textKey, icon, resource, canEdit = true, renderRow, EditorSheet }) {
  const { t } = useTranslation();
  const [editedRule, setEditedRule] = useState(null);
  return (
    <Screen
      scroll={false}
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t(`${textKey}.title`)} subtitle={t(`${textKey}.hint`)} />}
      footer={canEdit && <Button flex={1} icon="plus" label={t(`${textKey}.add`)} onPress={() => setEditedRule({})} />}
    >
      {!canEdit && <Banner icon="lock" message={t('promotions.ownerOnly')} />}
      <ResourceList
        resource={resource}
        empty={{ icon, title: t(`${textKey}.empty`), message: t(`${textKey}.emptyHint`) }}
        renderItem={(rule) => renderRow(rule, canEdit ? () => setEditedRule(rule) : undefined)}
      />
      {editedRule && <EditorSheet rule={editedRule} onClose={() => setEditedRule(null)} />}
    </Screen>
  );
}
