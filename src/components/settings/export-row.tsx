import { useMutation } from '@tanstack/react-query';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/row-group';
import { useColors } from '@/hooks/use-colors';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { exportAccount } from '@/services/profile';
import { showToast } from '@/store/use-toast';

export function ExportRow() {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const services = useServices();
  const colors = useColors();
  const controller = useRef<AbortController>(null);
  const confirmIncomplete = () =>
    services.dialogs.requestConfirmation({
      title: t('settings.exportIncompleteTitle'),
      message: t('settings.exportIncompleteMessage'),
      confirmLabel: t('settings.exportAnyway'),
      cancelLabel: t('common.cancel'),
    });
  const { mutate, isPending } = useMutation({
    mutationFn: (signal: AbortSignal) => exportAccount(services, signal, confirmIncomplete),
  });
  // Signing out removes this row, and no archive may arrive after that.
  useEffect(() => () => controller.current?.abort(), []);

  function startExport() {
    if (isPending) return;
    controller.current = new AbortController();
    mutate(controller.current.signal, { onError: (error) => showToast(formatError(error)) });
  }

  return (
    <Row
      icon={FileArchive}
      title={t('settings.export')}
      description={t(isPending ? 'settings.exporting' : 'settings.exportHint')}
      accessory={isPending ? <ActivityIndicator color={colors.accent} aria-hidden /> : null}
      onPress={startExport}
    />
  );
}
