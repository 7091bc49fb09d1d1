import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { SHADOWS } from '../theme/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
}

export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.control, boxShadow: SHADOWS.control };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-button bg-sunken"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            className="min-h-touch min-w-touch grow p-[3px]"
            onPress={() => onChange(option.value)}
          >
            <View
              className="grow items-center justify-center rounded-[9px] px-2.5 py-1"
              style={isSelected && selectedStyle}
            >
              <Typography variant="detailLabel" color={isSelected ? 'ink' : 'muted'}>
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
