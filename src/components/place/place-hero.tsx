import { View } from '@tamagui/core';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { ContentPhoto } from '@/components/content/content-photo';
import { ImageCredit } from '@/components/content/image-credit';
import { PlacePicture } from '@/components/content/place-picture';
import { Icon } from '@/components/ui/icon';
import { useFormatters } from '@/hooks/use-formatters';
import type { CatalogPlace, ContentImage } from '@/lib/types';

import { ImageViewer } from './image-viewer';

interface PlaceHeroProps {
  place: CatalogPlace;
  images: ContentImage[];
  height: number;
}

export function PlaceHero({ place, images, height }: PlaceHeroProps) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [image] = images;
  const visibleImage = image && isPhotoVisible ? image : null;

  return (
    <>
      <View height={height}>
        {/* The thumbnail is left out: it would show before the credit that belongs to it. */}
        <PlacePicture place={{ ...place, thumbnail: null }} />
        {image && <ContentPhoto photo={image} onVisibilityChange={setIsPhotoVisible} />}
        {visibleImage && (
          <Pressable
            role="button"
            aria-label={t('place.openPhoto')}
            onPress={() => setIsViewerOpen(true)}
            style={StyleSheet.absoluteFill}
          >
            <View position="absolute" b={12} r={12} p={8} rounded="$pill" bg="$surface">
              <Icon icon={Maximize2} size={14} />
            </View>
          </Pressable>
        )}
      </View>
      <ImageCredit image={visibleImage} />
      {isViewerOpen && (
        <ImageViewer images={images} title={formatText(place.title)} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
