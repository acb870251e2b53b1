import { selectionAsync } from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton, type RoundButtonVariant } from '@/components/ui/icon-button';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useTravel } from '@/hooks/use-travel';
import type { CatalogPlace } from '@/lib/types';
import { useAccount } from '@/store/use-account';

export function SaveButton({ place, variant = 'plain' }: { place: CatalogPlace; variant?: RoundButtonVariant }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const openSignIn = useOpenSignIn();
  const account = useAccount((state) => state.account);
  const isSaved = useTravel((travel) => travel.savedPlaceIds.has(place.id));
  const restingColor = variant === 'plain' ? 'muted' : 'text';

  function toggleSaved() {
    if (!account) return openSignIn({ kind: 'save', placeId: place.id });
    void selectionAsync();
    account.actions.setSaved(place.id, !isSaved);
  }

  return (
    <IconButton
      icon={Heart}
      variant={variant}
      color={isSaved ? 'accent' : restingColor}
      isFilled={isSaved}
      label={t(isSaved ? 'place.unsaveNamed' : 'place.saveNamed', { title: formatText(place.title) })}
      onPress={toggleSaved}
    />
  );
}
