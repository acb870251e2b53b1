import { Image, type ImageProps } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useColors } from '@/hooks/use-colors';
import { usePhotoUri } from '@/hooks/use-photo-uri';

/** Fills its parent with a visit's photo, or with a placeholder until the photo is on the device. */
export function VisitPhoto({ photoKey, onLoad }: { photoKey: string; onLoad?: ImageProps['onLoad'] }) {
  const { t } = useTranslation();
  const backgroundColor = useColors().surfaceVariant;
  const { uri, isError } = usePhotoUri(photoKey);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isError ? 'visit.photoUnavailable' : 'visit.photo')}
      style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center', backgroundColor }]}
    >
      <Icon icon={isError ? CloudOff : ImageIcon} color="muted" />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={photoKey}
          cachePolicy="memory"
          transition={150}
          onLoad={onLoad}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
