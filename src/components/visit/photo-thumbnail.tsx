import { View } from '@tamagui/core';

import { VisitPhoto } from './visit-photo';

export function PhotoThumbnail({ photoKey }: { photoKey: string }) {
  return (
    <View width={56} height={56} rounded="$label" overflow="hidden">
      <VisitPhoto photoKey={photoKey} />
    </View>
  );
}
