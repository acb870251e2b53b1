import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnsavedChanges, type VisitForm, type VisitFormValues } from '@/lib/visit-form';
import { saveVisit } from '@/services/save-visit';
import { deleteStoredForm, writeStoredForm } from '@/store/stored-visit-forms';
import type { Account } from '@/store/use-account';

import { useServices } from './use-services';

/** Holds an open form, mirrors its unsaved changes to storage, and asks before they are discarded. */
export function useVisitForm(account: Account, openedForm: VisitForm) {
  const { t } = useTranslation();
  const { dialogs, files } = useServices();
  const navigation = useNavigation();
  const [form, setForm] = useState(openedForm);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  // A ref, because a second tap or a navigation event can arrive before the next render.
  const phase = useRef<'editing' | 'saving' | 'closed'>('editing');
  const { userId } = account;
  const isDirty = hasUnsavedChanges(form) || form.isAwaitingPhoto;

  useEffect(() => {
    if (phase.current === 'closed') return;
    if (isDirty) writeStoredForm(userId, form);
    else deleteStoredForm(userId, form.target);
  }, [userId, form, isDirty]);

  /** Lets the screen close without a question. */
  function discardForm() {
    phase.current = 'closed';
    deleteStoredForm(userId, form.target);
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (phase.current === 'editing') {
      const isConfirmed = await dialogs.requestConfirmation({
        title: t('visit.discardTitle'),
        message: t('visit.discardMessage'),
        confirmLabel: t('visit.discard'),
        cancelLabel: t('visit.keepEditing'),
      });
      if (isConfirmed) discardForm();
    }
    if (phase.current === 'closed') navigation.dispatch(data.action);
  });

  /** Resolves to true when this call saved the visit. */
  async function saveForm(): Promise<boolean> {
    if (phase.current !== 'editing') return false;
    phase.current = 'saving';
    setSaveStatus('saving');
    try {
      await saveVisit(account, files, form);
      phase.current = 'closed';
      return true;
    } catch {
      phase.current = 'editing';
      setSaveStatus('failed');
      return false;
    }
  }

  function changeValues(change: Partial<VisitFormValues>) {
    setForm((current) => ({ ...current, values: { ...current.values, ...change } }));
  }

  function setIsAwaitingPhoto(isAwaitingPhoto: boolean) {
    setForm((current) => ({ ...current, isAwaitingPhoto }));
  }

  return { form, saveStatus, changeValues, setIsAwaitingPhoto, saveForm, discardForm };
}
