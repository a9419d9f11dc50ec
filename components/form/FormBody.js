import { FormikProvider } from 'formik';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';

/** The first error that no field shows, because the form has no value of that name. */
function findUnplacedError({ errors, values, submitCount }) {
  if (submitCount === 0) return null;
  return Object.entries(errors).find(([name, error]) => !(name in values) && typeof error === 'string')?.[1];
}

/** Connects the fields in `children` to `form` and shows the error that belongs to none of them. */
export function FormBody({ form, children }) {
  const errorMessage = form.status ?? findUnplacedError(form);
  return (
    <FormikProvider value={form}>
      <Column gap="md">
        {children}
        {errorMessage && <Banner tone="danger" message={errorMessage} />}
      </Column>
    </FormikProvider>
  );
}
