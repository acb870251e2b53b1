import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { getImageSource } from '@/services/content/content-images';
import { useIsOffline } from '@/store/use-connection';

interface ContentPhotoProps {
  photo: { hash: string; placeholder: string };
  /** Reports whether the photo is on screen, so that the credit line can name what the user sees. */
  onVisibilityChange?: (isVisible: boolean) => void;
}

/** Covers its parent's illustration with a photo, and uncovers it when the photo cannot load. */
export function ContentPhoto({ photo, onVisibilityChange }: ContentPhotoProps) {
  const { files } = useServices();
  const isOffline = useIsOffline();
  // A failure is remembered with its cause, so a recycled row or a regained connection tries again.
  const attempt = `${photo.hash}:${isOffline}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  const source = getImageSource(files, photo.hash);
  if (failedAttempt === attempt) return null;

  function handleError() {
    setFailedAttempt(attempt);
    onVisibilityChange?.(false);
  }

  return (
    <Image
      source={source}
      placeholder={{ thumbhash: photo.placeholder }}
      placeholderContentFit="cover"
      recyclingKey={photo.hash}
      transition={150}
      onLoad={() => onVisibilityChange?.(true)}
      onError={handleError}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
