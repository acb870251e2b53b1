import { XStack, YStack } from '@tamagui/stacks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Label } from '@/components/ui/label';
import { Text } from '@/components/ui/text';
import { openVisitForm } from '@/components/visit/open-visit-form';
import { PhotoThumbnail } from '@/components/visit/photo-thumbnail';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { useTravel } from '@/hooks/use-travel';
import { joinMeta } from '@/lib/localized-text';
import type { LocalVisit } from '@/lib/types';
import type { Rejection } from '@/services/sync/operations';
import { deleteStoredForm } from '@/store/stored-visit-forms';
import type { Account } from '@/store/use-account';

import { usePlaceTitle } from './use-place-title';

function VisitVersion({ label, visit }: { label: string; visit: LocalVisit }) {
  const { formatVisitDate } = useFormatters();
  return (
    <XStack gap={12} p={12} rounded="$label" bg="$background">
      <YStack flex={1} gap={2}>
        <Text variant="metaStrong" color="$muted">
          {joinMeta(label, formatVisitDate(visit, 'short'))}
        </Text>
        {visit.note !== null && <Text select="text">{visit.note}</Text>}
      </YStack>
      {visit.photoKey !== null && <PhotoThumbnail photoKey={visit.photoKey} />}
    </XStack>
  );
}

interface RejectionCardProps {
  account: Account;
  rejection: Rejection;
  /** Place already shows its title and the visit that was kept. */
  isOnPlace?: boolean;
}

/** Says what the server refused and why, and offers what the user had entered. */
export function RejectionCard({ account, rejection, isOnPlace }: RejectionCardProps) {
  const { id, kind, placeId, reason, draft } = rejection;
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const placeTitle = usePlaceTitle(placeId);
  const hasPlace = useCatalog().placeById.has(placeId);
  const keptVisit = useTravel((travel) => draft && travel.visitById.get(draft.id));
  const formTarget = { placeId, rejectionId: id };

  async function discardDraft() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    deleteStoredForm(account.userId, formTarget);
    account.actions.dismissRejection(id);
  }

  return (
    <Card p={14} gap={10}>
      <YStack gap={6}>
        <Label
          icon={TriangleAlert}
          color="uncertain"
          background="uncertainBackground"
          text={t(`sync.${kind}Rejected`)}
        />
        {!isOnPlace && <Text variant="rowTitle">{placeTitle}</Text>}
        <Text variant="meta">{t([`errors.${reason}`, 'errors.invalid_request'])}</Text>
      </YStack>
      {keptVisit && !isOnPlace && <VisitVersion label={t('sync.keptVersion')} visit={keptVisit} />}
      {draft ? (
        <>
          <VisitVersion label={t('sync.draft')} visit={draft} />
          <XStack flexWrap="wrap" gap="$rowGap">
            <Button isWide variant="destructive" label={t('sync.discard')} onPress={discardDraft} />
            {hasPlace && <Button isWide label={t('sync.useDraft')} onPress={() => openVisitForm(formTarget)} />}
          </XStack>
        </>
      ) : (
        <Button variant="secondary" label={t('sync.dismiss')} onPress={() => account.actions.dismissRejection(id)} />
      )}
    </Card>
  );
}
