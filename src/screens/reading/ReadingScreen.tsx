import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { containsJapanese } from '../../../engine/text/script';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { InlineMessage } from '../../components/InlineMessage';
import { ProgressLabel } from '../../components/ProgressLabel';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { TextButton } from '../../components/TextButton';
import { TitleBar } from '../../components/TitleBar';
import type { RouteParams, ScreenProps } from '../../navigation/types';
import { useHardwareBack } from '../../navigation/useHardwareBack';
import { formatCount, MAX_PASSAGE_LENGTH } from '../../passage/passageLimit';
import { ReadingSettingsSheet } from '../settings/ReadingSettingsSheet';
import { PassageReader, type WordSelection } from './PassageReader';
import { usePassageAnalysis } from './usePassageAnalysis';

const TRUNCATION_NOTICE = `Text was cut to ${formatCount(MAX_PASSAGE_LENGTH)} characters`;
const BACK_LINK_LABELS: Partial<Record<keyof RouteParams, string>> = {
  Photo: 'Back to photo',
  History: 'Back to History',
};

function Notice({ message }: { message: string }): ReactElement {
  return (
    <View className="bg-sunken">
      <Column className="px-gutter py-3">
        <InlineMessage message={message} />
      </Column>
    </View>
  );
}

function ReadingContent({
  text,
  source,
  wasTruncated,
  ...selection
}: RouteParams['Reading'] & WordSelection): ReactElement {
  const analysis = usePassageAnalysis(text, source);
  const hasJapanese = containsJapanese(text);
  switch (analysis.status) {
    case 'analyzing':
      return <ProgressLabel label="Adding furigana…" className="flex-1 justify-center" />;
    case 'failed':
      return (
        <StatusView
          icon={CircleAlert}
          title="Couldn't add furigana"
          message="The built-in reading data didn't load. If this keeps happening, restart Soegana."
        >
          <Button label="Try again" onPress={analysis.retry} />
        </StatusView>
      );
    case 'ready':
      return (
        <>
          {wasTruncated && <Notice message={TRUNCATION_NOTICE} />}
          {!hasJapanese && <Notice message="No Japanese text detected" />}
          <PassageReader
            analyzedTokens={analysis.tokens}
            initialPassageId={analysis.passageId}
            source={source}
            hasJapanese={hasJapanese}
            {...selection}
          />
        </>
      );
  }
}

export function ReadingScreen({ navigation, route }: ScreenProps<'Reading'>): ReactElement {
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [previousRoute] = useState(() => navigation.getState().routes.at(-2));
  const backLinkLabel = previousRoute && BACK_LINK_LABELS[previousRoute.name];
  const returnHome = (): void => navigation.popTo('Home');
  useHardwareBack(true, returnHome);

  function openSettings(): void {
    setSelectedIndex(null);
    setIsSettingsOpen(true);
  }

  return (
    <Screen>
      <TitleBar
        title="Reading"
        onBack={returnHome}
        actions={[{ icon: ALargeSmall, label: 'Reading settings', onPress: openSettings }]}
      />
      {backLinkLabel !== undefined && (
        <View className="border-b border-hairline">
          <Column className="items-start px-4">
            <TextButton label={backLinkLabel} icon={ChevronLeft} onPress={navigation.goBack} />
          </Column>
        </View>
      )}
      <ReadingContent
        key={route.params.text}
        {...route.params}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <ReadingSettingsSheet isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </Screen>
  );
}
