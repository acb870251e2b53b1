import { View } from '@tamagui/core';
import { BlurTargetView, BlurView } from 'expo-blur';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type View as NativeView } from 'react-native';

import { Illustration } from '@/components/artwork/illustration';
import { Icon } from '@/components/ui/icon';
import { useCatalog } from '@/hooks/use-catalog';
import { getPlaceHue } from '@/lib/catalog-index';
import type { CatalogPlace } from '@/lib/types';
import { useIsLocked } from '@/store/use-premium';

import { ContentPhoto } from './content-photo';

function LockedPicture({ children }: { children: ReactNode }) {
  const blurTarget = useRef<NativeView>(null);
  return (
    <>
      <BlurTargetView ref={blurTarget} style={StyleSheet.absoluteFill}>
        {children}
      </BlurTargetView>
      <BlurView
        blurTarget={blurTarget}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={18}
        style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center' }]}
      >
        <View p={8} rounded="$pill" bg="$surface">
          <Icon icon={Lock} size={16} />
        </View>
      </BlurView>
    </>
  );
}

/** Fills its parent with the thumbnail of `place`: its photo, its illustration, or the blurred one when locked. */
export function PlacePicture({ place }: { place: CatalogPlace }) {
  const isLocked = useIsLocked(place);
  const illustration = <Illustration place={place} hue={getPlaceHue(useCatalog(), place)} />;
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      {isLocked ? <LockedPicture>{illustration}</LockedPicture> : illustration}
      {!isLocked && place.thumbnail && <ContentPhoto photo={place.thumbnail} />}
    </View>
  );
}
