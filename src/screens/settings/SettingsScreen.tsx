import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DisclosureRow, FormRow } from '../../components/FormRow';
import { RubyText } from '../../components/ruby/RubyText';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useUpdateSettings } from '../../lib/useStoreWrites';
import type { ScreenProps } from '../../navigation/types';
import { SpeechSettings } from '../../speech/SpeechSettings';
import { useSettings } from '../../store/hooks';
import type { Appearance } from '../../store/types';
import { PASSAGE_FONT_SIZES } from '../../theme/tokens';
import { TranslationSettings } from '../../translation/TranslationSettings';
import { HistoryLimitRow } from './HistoryLimitRow';
import { ReadingSettingsRows } from './ReadingSettingsRows';
import { createSampleTokens } from './sampleTokens';

const SAMPLE_TOKENS = createSampleTokens();

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen>
      <TitleBar title="Settings" onBack={navigation.goBack} />
      <ScrollColumn>
        <SectionTitle title="Reading" />
        <ReadingSettingsRows />
        <View className="bg-sunken px-gutter py-2">
          <RubyText tokens={SAMPLE_TOKENS} fontSize={PASSAGE_FONT_SIZES[settings.fontStep]} />
        </View>

        <SpeechSettings />
        <TranslationSettings />

        <SectionTitle title="History" />
        <HistoryLimitRow />
        <Typography variant="detail" color="faint" className="px-gutter pt-2">
          Over the limit, the oldest passages are deleted. Favorites are always kept.
        </Typography>

        <SectionTitle title="More" />
        <FormRow label="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={appearance => updateSettings({ appearance })}
          />
        </FormRow>
        <DisclosureRow
          label="Browser extension"
          detail="Furigana on web pages"
          onPress={() => navigation.navigate('ExtensionGuide')}
        />
        <DisclosureRow
          label="About"
          detail="Privacy, credits and licenses"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollColumn>
    </Screen>
  );
}
