import { Text, type TextProps } from './text';

export function SectionHeading(props: TextProps) {
  return <Text variant="rowTitle" role="heading" aria-level={2} px={4} pt={12} {...props} />;
}
