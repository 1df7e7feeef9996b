import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';

import { isApiError } from '../../api/errors';
import { draftDiscarded, draftSaved } from '../../store/drafts';
import { useAppStore } from '../../store/hooks';
import { useErrorToast } from '../feedback/useErrorToast';

interface DraftFormOptions<Values> {
  /** Identifies the form and its subject, such as `offer:${orderId}`. */
  draftKey: string;
  defaultValues: Values;
}

type SubmitValues<Values> = (values: Values, idempotencyKey: string) => Promise<unknown>;

/** A react-hook-form form whose unsent values survive leaving, a restart and an expired token. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  defaultValues,
}: DraftFormOptions<Values>) {
  const store = useAppStore();
  const showErrorToast = useErrorToast();
  const getDraft = () => store.getState().drafts.byKey[draftKey];
  const [isDraftRestored, setIsDraftRestored] = useState(() => getDraft() !== undefined);
  const form = useForm<Values>({
    defaultValues: { ...defaultValues, ...getDraft()?.values } as DefaultValues<Values>,
  });

  const defaultsJson = JSON.stringify(defaultValues);

  // The store freezes its state, so it gets a copy of the form's mutable values.
  const updateDraft = useEffectEvent((json: string) => {
    if (json === defaultsJson) store.dispatch(draftDiscarded(draftKey));
    else store.dispatch(draftSaved({ key: draftKey, values: JSON.parse(json) }));
  });

  // An editor opens with cached values. Saving those would undo a change from another device.
  const resetUneditedForm = useEffectEvent(() => {
    if (getDraft() || JSON.stringify(form.getValues()) === defaultsJson) return;
    form.reset(defaultValues, { keepFieldsRef: true });
  });

  useEffect(() => resetUneditedForm(), [defaultsJson]);

  useEffect(() => {
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (json === savedJson) return;
        savedJson = json;
        updateDraft(json);
      },
    });
  }, [form]);

  function discardDraft() {
    form.reset(defaultValues);
    store.dispatch(draftDiscarded(draftKey));
    setIsDraftRestored(false);
  }

  function getIdempotencyKey(values: Values): string {
    const idempotencyKey = getDraft()?.idempotencyKey ?? randomUUID();
    store.dispatch(draftSaved({ key: draftKey, values: structuredClone(values), idempotencyKey }));
    return idempotencyKey;
  }

  function showSubmitError(error: unknown) {
    if (!isApiError(error) || !error.fields) return showErrorToast(error);
    for (const [path, message] of Object.entries(error.fields)) {
      const [name = ''] = path.split('.');
      if (name in defaultValues) {
        form.setError(name as FieldPath<Values>, { type: path, message }, { shouldFocus: true });
      } else {
        showErrorToast({ code: error.code, message });
      }
    }
  }

  /**
   * Returns a handler that validates the form and calls `submitValues`. Success discards the draft.
   * A field error of the server shows under the field of that name, with the JSON path as its `type`.
   */
  function createSubmitHandler(submitValues: SubmitValues<Values>): () => Promise<void> {
    const handleSubmit = form.handleSubmit((values) =>
      submitValues(values, getIdempotencyKey(values)).then(
        () => store.dispatch(draftDiscarded(draftKey)),
        showSubmitError,
      ),
    );
    return async () => void (await handleSubmit());
  }

  return { ...form, isDraftRestored, discardDraft, createSubmitHandler };
}
