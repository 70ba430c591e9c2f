import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { colors, type Tone } from '@/constants/theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.border, true: colors.progress }}
          thumbColor={colors.card}
          onValueChange={onChange}
        />
      }
    />
  );
}
