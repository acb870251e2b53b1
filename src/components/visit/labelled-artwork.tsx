import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';

interface LabelledArtworkProps {
  label: string;
  onPress?: () => void;
  children: ReactNode;
}

/** An image, or a link with `onPress`. TalkBack would read a link around a labelled image as an unlabelled link. */
export function LabelledArtwork({ label, onPress, children }: LabelledArtworkProps) {
  return onPress ? (
    <Touchable role="link" aria-label={label} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {children}
    </View>
  );
}
