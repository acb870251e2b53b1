import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ManageSubscriptionRow } from '@/components/paywall/manage-subscription-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorHint } from '@/components/ui/hint';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useTravel } from '@/hooks/use-travel';
import type { User } from '@/lib/types';
import { DELETE_ACCOUNT_MUTATION_KEY, deleteAccount } from '@/services/profile';
import { APP_STORE } from '@/services/purchases/app-store';
import { showToast } from '@/store/use-toast';

import { AccountPage } from './account-page';
import { ExportRow } from './export-row';

function DeletedItems({ user }: { user: User }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const visitById = useTravel((travel) => travel.visitById);
  const saveCount = useTravel((travel) => travel.savedPlaceIds.size);
  const photoCount = [...visitById.values()].filter((visit) => visit.photoKey).length;
  return (
    <RowGroup title={t('settings.deletedGroup')}>
      <Row icon={Stamp} title={t('settings.deletedVisits')} value={formatNumber(visitById.size)} />
      <Row icon={ImageIcon} title={t('settings.deletedPhotos')} value={formatNumber(photoCount)} />
      <Row icon={Heart} title={t('settings.deletedSaves')} value={formatNumber(saveCount)} />
      {user.shareLink && <Row icon={Link} title={t('settings.deletedLink')} />}
    </RowGroup>
  );
}

function SubscriptionWarning() {
  const { t } = useTranslation();
  const store = t(APP_STORE.nameKey);
  return (
    <Card bg="$uncertainBackground" gap={4} p={14}>
      <XStack items="center" gap={8}>
        <Icon icon={TriangleAlert} color="uncertain" size={18} />
        <Text variant="bodyStrong" color="$uncertain" shrink={1}>
          {t('settings.cancelSubscriptionTitle')}
        </Text>
      </XStack>
      <Text>{t('settings.cancelSubscriptionMessage', { store })}</Text>
    </Card>
  );
}

function DeletionForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const { dialogs, files } = useServices();
  const { mutate, error, isPending } = useMutation({
    mutationKey: DELETE_ACCOUNT_MUTATION_KEY,
    mutationFn: () => deleteAccount(user.id, files),
    onSuccess: () => {
      router.dismissTo('/');
      showToast(t('settings.accountDeleted'));
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('settings.deleteConfirmTitle'),
      message: t('settings.deleteConfirmMessage'),
      confirmLabel: t('settings.deleteConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) mutate();
  }

  return (
    <ScreenScrollView>
      <YStack gap={4} px={4}>
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {t('settings.deleteHeading')}
        </Text>
        <Text color="$muted">{t('settings.deleteMessage')}</Text>
      </YStack>
      <DeletedItems user={user} />
      <SubscriptionWarning />
      <RowGroup>
        {user.entitlement.productId !== null && <ManageSubscriptionRow />}
        <ExportRow />
      </RowGroup>
      <YStack mt="auto" gap={8}>
        {error && <ErrorHint text={formatError(error)} />}
        <Button
          variant="destructive"
          icon={Trash}
          label={t('settings.deleteForever')}
          isLoading={isPending}
          onPress={confirmDeletion}
        />
      </YStack>
    </ScreenScrollView>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  return <AccountPage title={t('settings.deleteTitle')}>{(user) => <DeletionForm user={user} />}</AccountPage>;
}
