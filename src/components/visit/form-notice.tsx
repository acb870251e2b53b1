import type { LucideIcon } from 'lucide-react-native';

import { Card } from '@/components/ui/card';
import { Hint } from '@/components/ui/hint';
import { useAnnouncement } from '@/hooks/use-announcement';

/** A warning that does not block saving. */
export function FormNotice({ icon, text }: { icon: LucideIcon; text: string }) {
  useAnnouncement(text);
  return (
    <Card role="status" p={10} bg="$uncertainBackground">
      <Hint icon={icon} text={text} color="uncertain" />
    </Card>
  );
}
