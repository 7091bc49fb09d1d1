import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DisclosureRow } from './FormRow';
import { Icon } from './Icon';
import type { SelectionProps } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type SelectRowProps<Value> = SelectionProps<Value> & {
  /** Shown in the sheet, above the options. */
  description?: string;
};

/** A row that shows the selected option and opens all options in a sheet. */
export function SelectRow<Value>({
  label,
  description,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <DisclosureRow label={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} label={label} maxHeightRatio={0.75} onClose={() => setIsOpen(false)}>
        <View className="gap-1 px-gutter pb-2 pt-1">
          <Typography role="heading" variant="title">
            {label}
          </Typography>
          {description !== undefined && (
            <Typography variant="detail" color="muted">
              {description}
            </Typography>
          )}
        </View>
        <View role="radiogroup" aria-label={label}>
          {options.map(option => {
            const isSelected = option === selectedOption;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                className="min-h-row flex-row items-center gap-3 border-b border-hairline px-gutter py-2"
                feedback="dim"
                onPress={() => selectValue(option.value)}
              >
                <Typography
                  variant={isSelected ? 'label' : 'body'}
                  color={isSelected ? 'accent' : 'ink'}
                  className="flex-1"
                >
                  {option.label}
                </Typography>
                {isSelected && <Icon icon={Check} color="accent" size={20} />}
              </Touchable>
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
