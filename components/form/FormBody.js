import { FormikProvider } from 'formik';
import { Column } from '../ui/Column';
import { FormError } from './FormError';

/** Connects the fields in `children` to `form` and, unless `hidesError`, shows the error that belongs to none of them. */
export function FormBody({ form, hidesError = false, children }) {
  return (
    <FormikProvider value={form}>
      <Column gap="md">
        {children}
        {!hidesError && <FormError form={form} />}
      </Column>
    </FormikProvider>
  );
}
