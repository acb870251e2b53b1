import { YStack } from '@tamagui/stacks';
import { router, useNavigation } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPlaceHref } from '@/components/place/open-place';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { ErrorHint, Hint } from '@/components/ui/hint';
import { navigateBack } from '@/components/ui/navigation-bar';
import { useCatalog } from '@/hooks/use-catalog';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import { useTravel } from '@/hooks/use-travel';
import { useVisitForm } from '@/hooks/use-visit-form';
import { listCompletions } from '@/lib/completions';
import type { CatalogPlace, LocalVisit } from '@/lib/types';
import { findDateError, truncateDate } from '@/lib/visit-date';
import { countNoteLength, hasUnsavedChanges, MAX_NOTE_LENGTH, type VisitForm } from '@/lib/visit-form';
import { haveSameFields } from '@/services/sync/operations';
import type { Account } from '@/store/use-account';
import { startCelebration } from '@/store/use-celebration';
import { showToast } from '@/store/use-toast';

import { DateSection } from './date-section';
import { FormNotice } from './form-notice';
import { NoteField } from './note-field';
import { PhotoField } from './photo-field';
import { PlaceSummary } from './place-summary';

/** Keeps the note's counter visible under the caret. */
const CARET_MARGIN = 48;

function RemoteChangeNotice({ base }: { base: LocalVisit }) {
  const { t } = useTranslation();
  const visit = useTravel((travel) => travel.visitById.get(base.id));
  if (visit && haveSameFields(base, visit)) return null;
  return <FormNotice icon={TriangleAlert} text={t(visit ? 'visit.changedElsewhere' : 'visit.deletedElsewhere')} />;
}

interface VisitEditorProps {
  account: Account;
  place: CatalogPlace;
  openedForm: VisitForm;
}

export function VisitEditor({ account, place, openedForm }: VisitEditorProps) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { collections } = useCatalog();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const today = useToday();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isDeleted, setIsDeleted] = useState(false);
  const { form, saveStatus, changeValues, setIsAwaitingPhoto, saveForm, discardForm } = useVisitForm(
    account,
    openedForm,
  );
  const { base, values, isAwaitingPhoto } = form;
  const isSaving = saveStatus === 'saving';
  const isValid =
    !findDateError(truncateDate(values.date, values.datePrecision), today) &&
    countNoteLength(values.note) <= MAX_NOTE_LENGTH;

  async function handleSave() {
    const isFirstVisit = !account.travel.getState().visitsByPlaceId.has(place.id);
    if (!(await saveForm())) return;

    if (isFirstVisit) {
      const completions = listCompletions(collections, account.travel.getState().visitsByPlaceId, place.id);
      startCelebration(account.userId, { placeId: place.id, completions });
    } else {
      showToast(t('visit.saved'));
    }
    // A first visit always ends on Place, where its stamp is pressed.
    const isAbovePlace = navigation.getState()?.routes.at(-2)?.name === 'places/[id]';
    if (isFirstVisit && !isAbovePlace) router.replace(getPlaceHref(place.id));
    else navigateBack();
  }

  async function handleDelete(visit: LocalVisit) {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('visit.deleteTitle'),
      message: t('visit.deleteMessage'),
      confirmLabel: t('visit.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    setIsDeleted(true);
    account.actions.deleteVisit(visit);
    discardForm();
    showToast(t('visit.deleted'));
    navigateBack();
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + CARET_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <YStack px="$cardMargin" pt={4} pb={24} gap="$cardGap">
          <PlaceSummary place={place} />
          {hasUnsavedChanges(openedForm) && <Hint icon={RotateCcw} text={t('visit.restored')} />}
          {base && !isSaving && !isDeleted && <RemoteChangeNotice base={base} />}
          <DateSection place={place} form={form} today={today} isSaving={isSaving} onChange={changeValues} />
          <NoteField note={values.note} onChange={(note) => changeValues({ note })} />
          <PhotoField
            photo={values.photo}
            isAwaitingPhoto={isAwaitingPhoto}
            onChange={(photo) => changeValues({ photo })}
            onAwaitingChange={setIsAwaitingPhoto}
          />
          <Hint icon={Lock} text={t('visit.privacy')} />
          {base && !form.target.rejectionId && (
            <Button variant="destructive" icon={Trash} label={t('visit.delete')} onPress={() => handleDelete(base)} />
          )}
        </YStack>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>
          <YStack flex={1} gap="$rowGap">
            {saveStatus === 'failed' && <ErrorHint text={t('visit.saveFailed')} />}
            <Button
              label={t('visit.save')}
              isLoading={isSaving}
              isDisabled={!isValid || isAwaitingPhoto}
              onPress={handleSave}
            />
          </YStack>
        </BottomBar>
      </KeyboardStickyView>
    </>
  );
}
