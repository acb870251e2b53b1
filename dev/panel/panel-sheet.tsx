import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { Linking } from 'react-native';

import { ErrorHint } from '@/components/ui/hint';
import { IconButton } from '@/components/ui/icon-button';
import { Row, RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen';
import { Sheet, type SheetRef } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { API_URL } from '@/services/api/api';
import { useSession } from '@/store/use-session';

import { StoreEventButtons, type PanelAction } from './store-event-buttons';
import { StoreSettings } from './store-settings';
import { TEST_LOGINS } from './test-logins';

export function PanelSheet({ onDismiss }: { onDismiss: () => void }) {
  const sheet = useRef<SheetRef>(null);
  const { background } = useColors();
  const email = useSession((state) => state.user?.email);
  const closeSheet = () => void sheet.current?.dismiss();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (action: PanelAction) => action(),
    onSuccess: closeSheet,
  });

  function runAction(action: PanelAction) {
    if (!isPending) mutate(action);
  }

  const header = (
    <YStack px="$textMargin" pt={20} pb={8} gap={6}>
      <XStack items="center" gap={12}>
        <YStack flex={1}>
          <Text variant="cardTitle" role="heading" aria-level={1}>
            Developer tools
          </Text>
          <Text variant="meta">{email ?? 'Guest'}</Text>
        </YStack>
        <IconButton icon={X} label="Hide developer tools" onPress={closeSheet} />
      </XStack>
      {error && <ErrorHint text={error.message} />}
    </YStack>
  );

  return (
    <Sheet
      ref={sheet}
      scrollable
      detents={[0.92]}
      initialDetentIndex={0}
      backgroundColor={background}
      header={header}
      onDidDismiss={onDismiss}
    >
      <ScreenScrollView>
        <RowGroup title="Test logins">
          {TEST_LOGINS.map(({ title, description, signIn }) => (
            <Row key={title} title={title} description={description} onPress={() => runAction(signIn)} />
          ))}
          <Row role="link" icon={Mail} title="Sent e-mail" onPress={() => Linking.openURL(`${API_URL}/dev/mail`)} />
        </RowGroup>
        <StoreSettings />
        <StoreEventButtons onAction={runAction} />
      </ScreenScrollView>
    </Sheet>
  );
}
