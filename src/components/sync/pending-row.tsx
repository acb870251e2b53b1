import Heart from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Stamp from 'lucide-react-native/icons/stamp';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { openPlace } from '@/components/place/open-place';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row-group';
import { useFormatters } from '@/hooks/use-formatters';
import { joinMeta } from '@/lib/localized-text';
import type { Operation } from '@/services/sync/operations';

import { usePlaceTitle } from './use-place-title';

const ICONS = { createVisit: Stamp, updateVisit: PencilLine, deleteVisit: Trash, setPhoto: ImageIcon, setSaved: Heart };

export function PendingRow({ operation }: { operation: Operation }) {
  const { t } = useTranslation();
  const { formatVisitDate } = useFormatters();
  const title = usePlaceTitle(operation.placeId);
  const description =
    operation.kind === 'setSaved'
      ? t(operation.isSaved ? 'sync.savePending' : 'sync.unsavePending')
      : joinMeta(t(`sync.${operation.kind}Pending`), formatVisitDate(operation.visit, 'short'));

  return (
    <Card>
      <Row
        role="link"
        icon={ICONS[operation.kind]}
        title={title}
        description={description}
        onPress={() => openPlace(operation.placeId)}
      />
    </Card>
  );
}
