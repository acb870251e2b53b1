import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorHint } from '@/components/ui/hint';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import type { User } from '@/lib/types';
import { shareViewImage } from '@/services/share-image';
import { ensureShareUrl, revokeShareLink } from '@/services/share-link';
import { showToast } from '@/store/use-toast';

type ShareAction = 'shareLink' | 'shareImage' | 'revokeLink';

export function ShareActions({ user, cardRef }: { user: User; cardRef: RefObject<View | null> }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const services = useServices();

  async function revokeLink(token: string) {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('share.revokeTitle'),
      message: t('share.revokeMessage'),
      confirmLabel: t('share.revokeLink'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    await revokeShareLink(user.id, token);
    showToast(t('share.revoked'));
  }

  async function runAction(action: ShareAction) {
    if (action === 'shareLink') await services.sharing.shareLink(await ensureShareUrl(user), t('share.linkMessage'));
    else if (action === 'shareImage') await shareViewImage(services, cardRef);
    else if (user.shareLink) await revokeLink(user.shareLink.token);
  }

  // One action runs at a time, so that a link is never shared while it is being revoked.
  const { mutate, isPending, error, variables: lastAction } = useMutation({ mutationFn: runAction });

  function getButtonProps(action: ShareAction) {
    return {
      label: t(`share.${action}`),
      isLoading: isPending && action === lastAction,
      isDisabled: isPending && action !== lastAction,
      onPress: () => mutate(action),
    };
  }

  const reason = error && formatError(error);
  return (
    <YStack gap="$rowGap">
      {reason !== null && (
        <ErrorHint text={lastAction === 'revokeLink' ? t('share.revokeFailed', { reason }) : reason} />
      )}
      <Button {...getButtonProps('shareLink')} icon={Link} />
      <XStack flexWrap="wrap" gap="$rowGap">
        <Button {...getButtonProps('shareImage')} icon={ImageIcon} variant="secondary" isWide />
        {user.shareLink && <Button {...getButtonProps('revokeLink')} variant="destructive" isWide />}
      </XStack>
    </YStack>
  );
}
