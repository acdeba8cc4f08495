import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';

import { ApiError, convertToApiError } from '../api/errors';
import { useRuntime } from '../runtime';

/** What `onSubmit` returns when the user declined a confirmation, so the changes stay unsaved. */
export const CANCELLED = Symbol('canceled');

export type FieldBinding<Value> = {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
};

export type FormState = {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The number of finished submissions, failed ones included. */
  submitCount: number;
  /** The message of a failed submission. */
  error: string | undefined;
};

export type Form<Values> = FormState & {
  values: Values;
  /** Props for a field. `onChange` keeps its identity, so memoized fields skip re-rendering. */
  bind: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  setValues: (values: Partial<Values>) => void;
};

type Options<Values, Output> = {
  /** Named as in the API, so that the server's field errors reach their fields. */
  initialValues: Values;
  schema: z.ZodType<Output, Values>;
  onSubmit: (output: Output) => Promise<unknown>;
};

function collectErrors(schema: z.ZodType, values: unknown): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? [])
    errors[String(issue.path[0])] ??= issue.message;
  return errors;
}

export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: Options<NoInfer<Values>, Output> & { schema: z.ZodType<Output, Values> }): Form<Values> {
  const { t } = useTranslation();
  const { crashReporter } = useRuntime().services;
  const [failure, setFailure] = useState<{ error: ApiError; values: Values }>();
  const [submitCount, setSubmitCount] = useState(0);
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validateOnChange: false,
    validate: (values) => collectErrors(schema, values) as FormikErrors<Values>,
    onSubmit: async (values, { resetForm }) => {
      try {
        if ((await onSubmit(schema.parse(values))) !== CANCELLED) resetForm({ values });
      } catch (error) {
        if (error instanceof Error && !(error instanceof ApiError))
          crashReporter.recordError(error);
        setFailure({ error: convertToApiError(error), values });
      }
    },
  });
  const { values, setFieldValue, setValues, submitForm } = formik;

  const fieldNames = Object.keys(values).join();
  const changeHandlers = useMemo(
    () =>
      Object.fromEntries(
        fieldNames
          .split(',')
          .map((name) => [name, (value: unknown) => void setFieldValue(name, value)]),
      ),
    [fieldNames, setFieldValue],
  );

  const clientErrors = formik.submitCount > 0 ? collectErrors(schema, values) : {};
  // The server judged the submitted values, so its error lasts until one of them changes.
  const serverError = failure?.values === values ? failure.error : undefined;

  function getFormError(): string | undefined {
    if (Object.keys(clientErrors).length > 0) return t('common.validation.summary');
    const [fieldName, messages] = Object.entries(serverError?.fields ?? {})[0] ?? [];
    if (fieldName === undefined) return serverError?.message;
    return fieldName in values ? t('common.validation.summary') : messages?.[0];
  }

  // VoiceOver has no live regions, so it would not read an error that appears.
  const announceError = useEffectEvent(() => {
    const message = getFormError();
    if (message) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceError(), [submitCount]);

  function submit(): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setFailure(undefined);
    void submitForm().finally(() => {
      isSubmittingRef.current = false;
      setSubmitCount((count) => count + 1);
    });
  }

  return {
    values,
    bind: (name) => ({
      value: values[name],
      error: clientErrors[name] ?? serverError?.fields[name]?.[0],
      onChange: changeHandlers[name] as (value: unknown) => void,
    }),
    setValues: (changedValues) =>
      void setValues((currentValues) => ({ ...currentValues, ...changedValues })),
    submit,
    isSubmitting: formik.isSubmitting,
    isDirty: formik.dirty,
    submitCount,
    error: getFormError(),
  };
}
