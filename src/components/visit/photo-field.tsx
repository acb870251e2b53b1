import { XStack, YStack } from '@tamagui/stacks';
import { Image, type ImageLoadEventData } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorHint } from '@/components/ui/hint';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useColors } from '@/hooks/use-colors';
import { usePhotoPicker } from '@/hooks/use-photo-picker';
import type { FormPhoto } from '@/lib/visit-form';
import { CameraPermissionError } from '@/services/photo-picker';

import { VisitPhoto } from './visit-photo';

const TILE_STYLE = { minH: 92, items: 'center', justify: 'center', gap: 6, p: 10 } as const;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

function SourceTile({ icon, label, onPress }: { icon: LucideIcon; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={{ flex: 1 }}>
      <Card {...TILE_STYLE} grow={1}>
        <Icon icon={icon} color="accent" size={24} />
        <Text variant="bodyStrong" text="center">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

/** `children` are the buttons that float over the photo. */
function PhotoPreview({ photo, children }: { photo: FormPhoto; children: ReactNode }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  function handleLoad({ source }: ImageLoadEventData) {
    setAspectRatio(Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, source.width / source.height)));
  }

  return (
    <Card aspectRatio={aspectRatio} bg="$surfaceVariant">
      {'key' in photo ? (
        <VisitPhoto photoKey={photo.key} onLoad={handleLoad} />
      ) : (
        <Image
          source={photo}
          cachePolicy="none"
          accessible
          accessibilityLabel={t('visit.photo')}
          onLoad={handleLoad}
          style={StyleSheet.absoluteFill}
        />
      )}
      <XStack position="absolute" t={10} r={10} gap={8}>
        {children}
      </XStack>
    </Card>
  );
}

interface PhotoFieldProps {
  photo: FormPhoto | null;
  isAwaitingPhoto: boolean;
  onChange: (photo: FormPhoto | null) => void;
  onAwaitingChange: (isAwaitingPhoto: boolean) => void;
}

export function PhotoField({ photo, isAwaitingPhoto, onChange, onAwaitingChange }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { openPicker, error } = usePhotoPicker({
    isAwaitingPhoto,
    onAwaitingChange,
    onPick: (uri) => onChange({ uri }),
  });
  const isCameraDenied = error instanceof CameraPermissionError;
  const openCamera = () => openPicker('camera');
  const openLibrary = () => openPicker('library');

  if (isAwaitingPhoto) {
    return (
      <Card {...TILE_STYLE} role="status">
        <ActivityIndicator color={accent} aria-hidden />
        <Text variant="meta">{t('visit.preparingPhoto')}</Text>
      </Card>
    );
  }

  return (
    <YStack gap="$rowGap">
      {photo ? (
        <PhotoPreview photo={photo}>
          <IconButton icon={Camera} variant="floating" label={t('visit.retakePhoto')} onPress={openCamera} />
          <IconButton icon={ImageIcon} variant="floating" label={t('visit.replacePhoto')} onPress={openLibrary} />
          <IconButton
            icon={Trash}
            variant="floating"
            color="accent"
            label={t('visit.removePhoto')}
            onPress={() => onChange(null)}
          />
        </PhotoPreview>
      ) : (
        <XStack gap="$rowGap">
          <SourceTile icon={Camera} label={t('visit.takePhoto')} onPress={openCamera} />
          <SourceTile icon={ImageIcon} label={t('visit.choosePhoto')} onPress={openLibrary} />
        </XStack>
      )}
      {error && <ErrorHint text={t(isCameraDenied ? 'visit.cameraDenied' : 'errors.photo_invalid')} />}
      {isCameraDenied && (
        <Button variant="plain" label={t('visit.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </YStack>
  );
}
