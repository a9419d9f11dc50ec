import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

/** The first error that no field shows, because the form has no value of that name. */
function findUnplacedError({ errors, values }) {
  return Object.entries(errors).find(([name, error]) => !(name in values) && typeof error === 'string')?.[1];
}

/** Why a submit failed, unless a field says so. With `pointsToFields`, it also notes that one does. */
export function FormError({ form, pointsToFields = false }) {
  const { t } = useTranslation();
  if (form.submitCount === 0) return null;
  const fieldsMessage = pointsToFields && !form.isValid && t('forms.checkFields');
  const message = form.status ?? findUnplacedError(form) ?? fieldsMessage;
  return message ? <Banner tone="danger" message={message} /> : null;
}
