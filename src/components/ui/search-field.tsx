import { XStack } from '@tamagui/stacks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <XStack items="center" gap={8} pl={14} rounded="$pill" bg="$surface">
      <Icon icon={Search} color="accent" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1 }}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </XStack>
  );
}
