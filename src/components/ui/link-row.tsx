import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ComponentProps } from 'react';

import { Icon } from './icon';
import { Row } from './row-group';

/** A row that opens a page outside the app. */
export function LinkRow(props: ComponentProps<typeof Row>) {
  return <Row role="link" accessory={<Icon icon={ArrowUpRight} color="accent" size={18} />} {...props} />;
}
