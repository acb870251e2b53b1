import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row-group';
import { useServices } from '@/hooks/use-services';
import { useTravel } from '@/hooks/use-travel';
import { countPendingChanges } from '@/services/sync/operations';
import { endSession } from '@/store/use-session';

export function SignOutRow() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { visitCount, saveCount } = countPendingChanges(useTravel((travel) => travel.operations));
  const draftCount = useTravel((travel) => travel.rejections.filter((rejection) => rejection.draft).length);
  const unsyncedCount = visitCount + saveCount + draftCount;

  async function confirmSignOut() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('settings.signOutTitle'),
      message:
        unsyncedCount > 0 ? t('settings.signOutUnsynced', { count: unsyncedCount }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) endSession('signedOut');
  }

  return <Row icon={LogOut} title={t('settings.signOut')} accessory={null} onPress={confirmSignOut} />;
}
