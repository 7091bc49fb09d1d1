import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { formatMinGrade, MIN_GRADE_OPTIONS } from '../../../engine/furigana/gradeFilter';
import { FormRow } from '../../components/FormRow';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { SelectRow } from '../../components/SelectRow';
import { useUpdateSettings } from '../../lib/useStoreWrites';
import { useSettings } from '../../store/hooks';
import type { FontStep } from '../../store/types';
import { useTheme } from '../../theme/ThemeProvider';
import { COLORS } from '../../theme/tokens';

const GRADE_OPTIONS = MIN_GRADE_OPTIONS.map(grade => ({ value: grade, label: formatMinGrade(grade) }));

const FONT_STEP_OPTIONS: Option<FontStep>[] = [
  { value: 1, label: 'S', accessibilityLabel: 'Small' },
  { value: 2, label: 'M', accessibilityLabel: 'Medium' },
  { value: 3, label: 'L', accessibilityLabel: 'Large' },
];

export function ReadingSettingsRows(): ReactElement {
  const { colors } = useTheme();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <>
      {/* The switch alone is smaller than a touch target, so the whole row toggles it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => updateSettings({ furiganaOn: !settings.furiganaOn })}
      >
        <FormRow label="Furigana">
          <Switch
            accessibilityLabel="Furigana"
            value={settings.furiganaOn}
            onValueChange={furiganaOn => updateSettings({ furiganaOn })}
            thumbColor={COLORS.light.control}
            trackColor={{ true: colors.accent, false: colors.faint }}
          />
        </FormRow>
      </Pressable>
      <SelectRow
        label="Show furigana on"
        description="Hide the readings of kanji you already know. Grades follow the order taught in Japanese schools."
        options={GRADE_OPTIONS}
        // Grade 1 is valid in storage, and equivalent to 0.
        value={settings.furiganaMinGrade === 1 ? 0 : settings.furiganaMinGrade}
        onChange={furiganaMinGrade => updateSettings({ furiganaMinGrade })}
      />
      <FormRow label="Font size">
        <SegmentedControl
          label="Font size"
          options={FONT_STEP_OPTIONS}
          value={settings.fontStep}
          onChange={fontStep => updateSettings({ fontStep })}
        />
      </FormRow>
    </>
  );
}
