import { use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter } from '../lib/i18n/createFormatter';
import { formatErrorMessage, formatMessage } from '../lib/i18n/formatMessage';
import { FormatContext } from '../providers/FormatContext';

/** `t`, `language`, `timezone`, the functions of `createFormatter`, `formatMessage(key, values)` and `formatError(error)`. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { currency, timezone } = use(FormatContext);
  return useMemo(() => {
    const formatter = createFormatter({ t, language, currency, timezone });
    return {
      ...formatter,
      t,
      language,
      timezone,
      formatMessage: (key, values) => formatMessage({ t, formatter }, key, values),
      formatError: (error) => formatErrorMessage({ t, formatter }, error),
    };
  }, [t, language, currency, timezone]);
}
