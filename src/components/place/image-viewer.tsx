import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { ImageCredit } from '@/components/content/image-credit';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { useServices } from '@/hooks/use-services';
import type { ContentImage } from '@/lib/types';
import { getImageSource } from '@/services/content/content-images';

interface ImageViewerProps {
  images: ContentImage[];
  title: string;
  onClose: () => void;
}

function FittedImage({ image, title }: { image: ContentImage; title: string }) {
  const { files } = useServices();
  const size = fitContainer(image.width / image.height, useWindowDimensions());
  return <Image source={getImageSource(files, image.hash)} accessible accessibilityLabel={title} style={size} />;
}

/** Full-screen photos with pinch and double-tap zoom. */
export function ImageViewer({ images, title, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);

  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: 'black' }}>
        <StatusBar style="light" />
        <Gallery
          data={images}
          keyExtractor={({ hash }) => hash}
          renderItem={(image) => <FittedImage image={image} title={title} />}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
        <XStack
          position="absolute"
          t={top + 8}
          l={12}
          r={12}
          justify="space-between"
          items="center"
          pointerEvents="box-none"
        >
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          {images.length > 1 && (
            <Label
              background="surface"
              text={t('place.photoPosition', { position: index + 1, total: images.length })}
            />
          )}
        </XStack>
        <View position="absolute" b={0} l={0} r={0} pt={13} pb={bottom + 13} bg="rgba(0, 0, 0, 0.7)">
          <ImageCredit image={images[index] ?? null} color="white" />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
