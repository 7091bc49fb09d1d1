import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { PackOffer } from '../../translation/PackOffer';
import { RecentPassages } from '../history/RecentPassages';
import { PassageField } from './PassageField';
import { PhotoCard } from './PhotoCard';

/** Has a counter, a heteronym and an inflection, whose tables the analyzer builds on first use. */
const WARM_UP_TEXT = '今日は2人で市場へ行きました。';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { analyzer } = useServices();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // Loads the lexicon ahead of the first paste. Reading repeats a failed load and reports it.
    analyzer.analyze(WARM_UP_TEXT).catch(() => undefined);
  }, [analyzer]);

  return (
    <Screen statusBarStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}>
      <Column style={{ paddingTop: insets.top }}>
        <View className="min-h-row flex-row items-center pl-gutter pr-2.5">
          <Typography variant="title" className="flex-1" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            Soegana
          </Typography>
          <IconButton icon={History} label="History" onPress={() => navigation.navigate('History')} />
          <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
        </View>
      </Column>
      <ScrollColumn>
        <View className="gap-3.5 px-gutter pt-2">
          <Typography role="heading" variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            What are you reading?
          </Typography>
          <PassageField onSubmit={params => navigation.navigate('Reading', params)} />
          <PhotoCard onPress={() => navigation.navigate('Photo')} />
        </View>
        <PackOffer />
        <RecentPassages />
      </ScrollColumn>
    </Screen>
  );
}
