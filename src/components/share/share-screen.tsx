import { View } from '@tamagui/core';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View as NativeView, useWindowDimensions } from 'react-native';

import { CatalogGate } from '@/components/catalog/catalog-gate';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Hint } from '@/components/ui/hint';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Row, RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useProgress } from '@/hooks/use-progress';
import type { User } from '@/lib/types';
import { getCaptureViewWidth, IMAGE_ASPECT_RATIO } from '@/services/share-image';
import { useSession } from '@/store/use-session';
import { FLOATING_SHADOW } from '@/tamagui.config';

import { ShareActions } from './share-actions';
import { ShareCard } from './share-card';

/** Leaves the public name and the main button in view below the preview. */
const PREVIEW_HEIGHT_FRACTION = 0.52;

function ShareContent({ user }: { user: User }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const progress = useProgress();
  const cardRef = useRef<NativeView>(null);
  const cardProps = { progress, displayName: user.displayName, linkUrl: user.shareLink?.url };
  const previewWidth = Math.min(width - 32, height * PREVIEW_HEIGHT_FRACTION * IMAGE_ASPECT_RATIO);

  return (
    <>
      <ScreenScrollView>
        <View self="center" mt={6} mb={2} rounded="$card" boxShadow={FLOATING_SHADOW}>
          <Card>
            <ShareCard {...cardProps} width={previewWidth} />
          </Card>
        </View>
        <RowGroup>
          <Row
            icon={UserRound}
            title={t('share.publicName')}
            value={user.displayName ?? t('share.noName')}
            onPress={() => router.push('/settings/name')}
          />
        </RowGroup>
        <ShareActions user={user} cardRef={cardRef} />
        {user.shareLink && <Hint icon={Globe} color="visited" text={t('share.linkActive')} />}
        <Hint icon={Lock} text={t('share.privacy')} />
      </ScreenScrollView>

      {/* The image is taken from this copy outside the screen, which has its resolution and square corners. */}
      <View position="absolute" t={0} r="100%" pointerEvents="none" aria-hidden>
        <NativeView ref={cardRef} collapsable={false}>
          <ShareCard {...cardProps} width={getCaptureViewWidth()} />
        </NativeView>
      </View>
    </>
  );
}

function GuestContent() {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();
  return (
    <ScreenScrollView>
      <EmptyState
        scene={{ kind: 'gate', backdrop: 'mountains', hue: 18 }}
        title={t('share.guestTitle')}
        message={t('share.guestMessage')}
      >
        <Button label={t('common.signIn')} onPress={() => openSignIn()} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function ShareScreen() {
  const { t } = useTranslation();
  const user = useSession((state) => state.user);
  return (
    <Screen>
      <NavigationBar title={t('share.title')} />
      <CatalogGate>{user ? <ShareContent user={user} /> : <GuestContent />}</CatalogGate>
    </Screen>
  );
}
