import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_ENCODINGS } from '../../domain/imports/importKinds.js';
import { useAction } from '../../hooks/useAction';
import { Banner } from '../ui/Banner';
import { OptionSheet } from '../ui/OptionSheet';

/** A CSV file does not name its encoding, and a short one can be detected wrongly. */
export function EncodingPicker({ encoding, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [changeEncoding, isChanging] = useAction(onChange);
  return (
    <>
      <Banner
        icon="type"
        message={t(isChanging ? 'imports.readingAgain' : 'imports.encodingHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('imports.encoding')}
          options={TEXT_ENCODINGS.map((value) => ({ value, label: t(`imports.encodings.${value}`), detail: value }))}
          value={encoding}
          onSelect={changeEncoding}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
