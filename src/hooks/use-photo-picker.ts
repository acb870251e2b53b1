import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { pickPhoto, recoverPhoto, type PhotoSource } from '@/services/photo-picker';

interface PhotoPickerOptions {
  isAwaitingPhoto: boolean;
  onAwaitingChange: (isAwaitingPhoto: boolean) => void;
  onPick: (uri: string) => void;
}

/** Picks and compresses photos. `isAwaitingPhoto` in the first render means that the app was killed while picking. */
export function usePhotoPicker({ isAwaitingPhoto, onAwaitingChange, onPick }: PhotoPickerOptions) {
  const [wasInterrupted] = useState(isAwaitingPhoto);
  const { mutate, error } = useMutation({
    mutationFn: (loadPhoto: () => Promise<string | null>) => loadPhoto(),
    onSuccess: (uri) => uri && onPick(uri),
    onSettled: () => onAwaitingChange(false),
  });

  useEffect(() => {
    if (wasInterrupted) mutate(recoverPhoto);
  }, [wasInterrupted, mutate]);

  function openPicker(source: PhotoSource) {
    // A focused note would bring the keyboard back over the picked photo.
    Keyboard.dismiss();
    onAwaitingChange(true);
    mutate(() => pickPhoto(source));
  }

  return { openPicker, error };
}
