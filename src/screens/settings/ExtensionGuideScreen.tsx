import Puzzle from 'lucide-react-native/icons/puzzle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SectionTitle } from '../../components/SectionTitle';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import type { PhonePlatform } from '../../services/system';
import { MAX_FONT_SCALE } from '../../theme/tokens';

interface Guide {
  browserName: string;
  steps: { title: string; instruction: string }[];
  note: string;
}

const GUIDES: Record<PhonePlatform, Guide> = {
  ios: {
    browserName: 'Safari',
    steps: [
      {
        title: "Find Safari's extensions",
        instruction:
          'Open the Settings app and go to Apps › Safari › Extensions. Before iOS 18, go to Safari › Extensions.',
      },
      { title: 'Turn on Soegana', instruction: 'Tap Soegana and turn on Allow Extension.' },
      { title: 'Allow websites', instruction: 'Under Permissions, set All Websites to Allow.' },
      {
        title: 'Open a Japanese page',
        instruction: 'To turn furigana off for one site, tap the page menu in the address bar, then Soegana.',
      },
    ],
    note: "Safari follows this app's “Furigana” and “Show furigana on” settings.",
  },
  android: {
    browserName: 'Firefox',
    steps: [
      { title: 'Install Firefox', instruction: 'Chrome for Android has no extensions.' },
      {
        title: 'Find its extensions',
        instruction: 'In Firefox, open the menu and tap Extensions, then Find more extensions.',
      },
      {
        title: 'Add Soegana',
        instruction: 'Search for Soegana, tap Add to Firefox and allow access to all websites.',
      },
      {
        title: 'Open a Japanese page',
        instruction: 'To turn furigana off for one site, open the menu, then Extensions, then Soegana.',
      },
    ],
    note: "Firefox can't read this app's settings, so “Furigana” and “Show furigana on” are also in the extension's panel.",
  },
};

export function ExtensionGuideScreen({ navigation }: ScreenProps<'ExtensionGuide'>): ReactElement {
  const { browserName, steps, note } = GUIDES[useServices().system.platform];
  return (
    <Screen>
      <TitleBar title="Browser extension" onBack={navigation.goBack} />
      <ScrollColumn>
        <View className="gap-1.5 px-gutter pt-6">
          <View className="mb-2 h-14 w-14 items-center justify-center rounded-card bg-accentTint">
            <Icon icon={Puzzle} color="accent" size={28} />
          </View>
          <Typography role="heading" variant="headline">
            Furigana in {browserName}
          </Typography>
          <Typography color="muted">
            The extension adds readings to Japanese web pages. It works on this device and sends nothing
            anywhere.
          </Typography>
        </View>
        <SectionTitle title="Turn it on" />
        {steps.map(({ title, instruction }, index) => (
          <View key={title} accessible className="flex-row gap-3.5 border-b border-hairline px-gutter py-3.5">
            <View className="h-7 w-7 items-center justify-center rounded-tag bg-accent">
              <Typography variant="detailLabel" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
                {index + 1}
              </Typography>
            </View>
            <View className="flex-1 gap-0.5 pt-0.5">
              <Typography variant="label">{title}</Typography>
              <Typography color="muted">{instruction}</Typography>
            </View>
          </View>
        ))}
        <Typography variant="detail" color="faint" className="px-gutter pt-3">
          {note}
        </Typography>
      </ScrollColumn>
    </Screen>
  );
}
