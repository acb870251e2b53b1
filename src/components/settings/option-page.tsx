import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { NavigationBar } from '@/components/ui/navigation-bar';
import { Row, RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenScrollView } from '@/components/ui/screen';

import { PreferencePreview } from './preference-preview';

interface OptionPageProps<Value> {
  title: string;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  children?: ReactNode;
}

/** A page of Settings that chooses one of `options`. The choice applies at once. */
export function OptionPage<Value>({ title, options, value, onChange, children }: OptionPageProps<Value>) {
  return (
    <Screen>
      <NavigationBar title={title} />
      <ScreenScrollView>
        <PreferencePreview />
        <View role="radiogroup" aria-label={title}>
          <RowGroup>
            {options.map((option) => {
              const isChecked = option.value === value;
              return (
                <Row
                  key={String(option.value)}
                  role="radio"
                  aria-checked={isChecked}
                  icon={option.icon}
                  title={option.label}
                  accessory={
                    <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? 'accent' : 'muted'} size={22} />
                  }
                  onPress={() => onChange(option.value)}
                />
              );
            })}
          </RowGroup>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
