import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { navigateBack } from '@/components/ui/navigation-bar';
import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { isDisplayNameTooLong, MAX_DISPLAY_NAME_LENGTH, normalizeDisplayName } from '@/lib/display-name';
import { updateProfile } from '@/services/profile';

import { AccountPage } from './account-page';

function NameForm({ savedName }: { savedName: string | null }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const [input, setInput] = useState(savedName ?? '');
  const displayName = normalizeDisplayName(input);
  const isChanged = displayName !== savedName;
  const isTooLong = isDisplayNameTooLong(displayName);
  const { mutate, error, isPending, isSuccess } = useMutation({ mutationFn: () => updateProfile({ displayName }) });

  usePreventRemove(isChanged && !isSuccess, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('settings.discardNameTitle'),
      message: t('settings.discardNameMessage'),
      confirmLabel: t('settings.discard'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  // Leaving in an effect lets the guard above switch off first.
  useEffect(() => {
    if (isSuccess) navigateBack();
  }, [isSuccess]);

  function saveName() {
    if (!isChanged) navigateBack();
    else if (!isTooLong && !isPending) mutate();
  }

  return (
    <FormScrollView>
      <TextField
        label={t('settings.nameLabel')}
        hint={t('settings.nameHint')}
        error={isTooLong ? t('settings.nameTooLong', { max: MAX_DISPLAY_NAME_LENGTH }) : error && formatError(error)}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={saveName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={t('settings.saveName')} isDisabled={isTooLong} isLoading={isPending} onPress={saveName} />
    </FormScrollView>
  );
}

export function NameScreen() {
  const { t } = useTranslation();
  return (
    <AccountPage title={t('settings.displayName')}>{(user) => <NameForm savedName={user.displayName} />}</AccountPage>
  );
}
