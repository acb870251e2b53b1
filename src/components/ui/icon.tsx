import type { LucideIcon } from 'lucide-react-native';

import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/tamagui.config';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20, isFilled = false }: IconProps) {
  const colorValue = useColors()[color];
  return (
    <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} style={{ flexShrink: 0 }} aria-hidden />
  );
}
