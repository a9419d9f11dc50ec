import { getIn, useFormikContext } from 'formik';

/** `{ value, error, setValue, submitForm }` for the field `name`. Errors show once the user has tried to submit. */
export function useFormField(name) {
  const { values, errors, submitCount, setFieldValue, submitForm } = useFormikContext();
  const error = getIn(errors, name);
  return {
    value: getIn(values, name),
    error: submitCount > 0 && typeof error === 'string' ? error : null,
    setValue: (value) => setFieldValue(name, value),
    submitForm,
  };
}
