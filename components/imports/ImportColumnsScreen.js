import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IMPORT_KINDS } from '../../domain/imports/importKinds.js';
import { createSettingsSchema } from '../../domain/imports/schemas.js';
import { useForm } from '../../hooks/useForm';
import { sizes } from '../../lib/design/tokens';
import { joinDetails } from '../../lib/i18n/joinDetails';
import { getColumnLetters, IMPORT_TIMEOUT_MS } from '../../lib/imports/importDisplay';
import { listPlatformOptions } from '../../lib/vouchers/voucherDisplay';
import { useRuntime } from '../../providers/AccountProvider';
import { useStaff } from '../../providers/StaffContext';
import { FormBody } from '../form/FormBody';
import { SelectField } from '../form/SelectField';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { EncodingPicker } from './EncodingPicker';
import { ImportPreviewScreen } from './ImportPreviewScreen';

/** `upload` is the result of `uploadImport`. The user corrects the matched columns and asks for a preview. */
export function ImportColumnsScreen({ upload, onEncodingChange, onClose }) {
  const { t } = useTranslation();
  const { store } = useStaff();
  const { api } = useRuntime();
  const [review, setReview] = useState(null);
  const { importId, kind, fileName, rowCount, headers, examples } = upload;
  const { fields, needsPlatform } = IMPORT_KINDS[kind];
  const form = useForm({
    schema: createSettingsSchema(kind),
    initialValues: { columns: upload.columns, platform: upload.platform },
    async onSubmit(settings) {
      const input = { storeId: store.id, importId, ...settings };
      setReview({ input, preview: await api.executeQuery('previewImport', input, { timeoutMs: IMPORT_TIMEOUT_MS }) });
    },
  });
  // Android's back button and the swipe go back one step, as the header's button does.
  usePreventRemove(true, () => (review ? setReview(null) : onClose()));
  if (review) {
    return <ImportPreviewScreen upload={upload} {...review} onBack={() => setReview(null)} onStarted={onClose} />;
  }

  const columnOptions = [
    { value: null, label: t('imports.noColumn') },
    ...headers.map((header, index) => ({
      value: index,
      label: joinDetails([getColumnLetters(index), header]),
      detail: examples[index],
    })),
  ];
  const subtitle = joinDetails([fileName, t('imports.rowCount', { count: rowCount })]);
  return (
    <Screen
      maxWidth={sizes.formWidth}
      header={<ScreenHeader title={t('imports.columnsTitle')} subtitle={subtitle} onBack={onClose} />}
      footer={<Button flex={1} label={t('imports.preview')} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text color="muted">{t('imports.columnsHint')}</Text>
      {upload.encoding && <EncodingPicker encoding={upload.encoding} onChange={onEncodingChange} />}
      <FormBody form={form}>
        {needsPlatform && (
          <SelectField name="platform" label={t('imports.filePlatform')} options={listPlatformOptions(t)} />
        )}
        {Object.keys(fields).map((field) => {
          const example = examples[form.values.columns[field]];
          return (
            <SelectField
              key={field}
              name={`columns.${field}`}
              label={t(`imports.fields.${field}`)}
              hint={example && t('imports.example', { text: example })}
              options={columnOptions}
            />
          );
        })}
      </FormBody>
    </Screen>
  );
}
