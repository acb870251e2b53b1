import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { isCodeComplete } from '@/lib/sign-in-code';
import { redeemCredential } from '@/services/auth/sign-in';
import { fontFamilies } from '@/tamagui.config';

export function CodeForm() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { secureStorage } = useServices();
  const [code, setCode] = useState('');
  const [hasLengthError, setHasLengthError] = useState(false);
  const redemption = useMutation({ mutationFn: (text: string) => redeemCredential(secureStorage, { code: text }) });

  function submitCode(text: string) {
    // The server allows five attempts, so none is spent on a code of the wrong length.
    if (!isCodeComplete(text)) setHasLengthError(true);
    else if (!redemption.isPending && !redemption.isSuccess) redemption.mutate(text);
  }

  function changeCode(text: string) {
    setCode(text);
    setHasLengthError(false);
    if (redemption.isError) redemption.reset();
    if (isCodeComplete(text)) submitCode(text);
  }

  return (
    <>
      <TextField
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint')}
        error={hasLengthError ? t('signIn.codeIncomplete') : redemption.error && formatError(redemption.error)}
        placeholder="········"
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        keyboardType="ascii-capable"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        maxFontSizeMultiplier={1.3}
        style={{ minHeight: 58, fontFamily: fontFamilies.strong, fontSize: 24, letterSpacing: 5, textAlign: 'center' }}
      />
      <Button label={t('signIn.submitCode')} isLoading={redemption.isPending} onPress={() => submitCode(code)} />
    </>
  );
}
