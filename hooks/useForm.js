import { setIn, useFormik } from 'formik';
import { useRef } from 'react';
import { validateInput } from '../domain/schemas.js';
import { toDomainError } from '../lib/api/errors';
import { playHaptic } from '../lib/services/haptics';
import { useCommand } from './useCommand';
import { useFormat } from './useFormat';

/**
 * A Formik form. `schema` validates `{ ...values, ...input }`, or `toInput(values)` when that is given, and
 * `onSubmit` receives the parsed result. An error that names a field appears beside it; others become `form.status`.
 */
export function useForm({
  schema,
  initialValues,
  input = {},
  toInput = (values) => ({ ...values, ...input }),
  onSubmit,
}) {
  const { formatError } = useFormat();
  const isSubmittingRef = useRef(false);

  function toFieldErrors(issues) {
    return issues.reduceRight((errors, issue) => setIn(errors, issue.field || 'form', formatError(issue)), {});
  }

  async function handleSubmit(values, { setErrors, setFieldValue, setStatus, resetForm }) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setStatus(null);
    try {
      await onSubmit(validateInput(schema, toInput(values)).data);
      resetForm({ values });
    } catch (thrownError) {
      const error = toDomainError(thrownError);
      if (error.reason === 'UNEXPECTED') console.error(thrownError);
      // Sending the same masked digits again would use up another attempt.
      if (error.reason === 'WRONG_PIN') setFieldValue('pin', '', false);
      const issues = error.values.issues ?? [{ reason: error.reason, values: error.values, field: error.values.field }];
      const fieldIssues = issues.filter(({ field }) => field?.split('.')[0] in values);
      if (fieldIssues.length > 0) setErrors(toFieldErrors(fieldIssues));
      else setStatus(formatError(error));
      playHaptic('error');
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const listIssues = (values) => validateInput(schema, toInput(values)).issues;
  const formik = useFormik({
    initialValues,
    // Leaving a field must not clear an error that the server gave for it.
    validateOnBlur: false,
    validate: (values) => toFieldErrors(listIssues(values)),
    onSubmit: handleSubmit,
  });

  function submitForm() {
    if (listIssues(formik.values).length > 0) playHaptic('error');
    return formik.submitForm();
  }

  return { ...formik, submitForm };
}

/** A form that submits to the command `commandName` and then calls `onSuccess(result, input)`. */
export function useCommandForm({ commandName, movesMoney, onSuccess, ...formOptions }) {
  const runCommand = useCommand(commandName, { movesMoney });
  return useForm({ ...formOptions, onSubmit: async (input) => onSuccess(await runCommand(input), input) });
}
