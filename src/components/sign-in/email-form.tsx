import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useFormatters, useLanguage } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { requestSignInEmail } from '@/services/auth/sign-in';
import { useSignInEmail } from '@/store/use-sign-in-email';

export function EmailForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { secureStorage } = useServices();
  const language = useLanguage();
  const [address, setAddress] = useState(useSignInEmail((state) => state.address));
  const request = useMutation({
    mutationFn: () => requestSignInEmail(secureStorage, address.trim(), language),
    onSuccess: onSent,
  });

  function changeAddress(text: string) {
    setAddress(text);
    if (request.isError) request.reset();
  }

  function submitAddress() {
    if (!request.isPending) request.mutate();
  }

  return (
    <>
      <TextField
        label={t('signIn.emailLabel')}
        hint={t('signIn.emailHint')}
        error={request.error && formatError(request.error)}
        placeholder={t('signIn.emailPlaceholder')}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button icon={Mail} label={t('signIn.sendLink')} isLoading={request.isPending} onPress={submitAddress} />
    </>
  );
}
