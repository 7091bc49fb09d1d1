import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Column } from '../components/Column';
import { InlineMessage } from '../components/InlineMessage';
import { ProgressLabel } from '../components/ProgressLabel';
import { Typography } from '../components/Typography';
import type { Sentence } from '../passage/sentences';
import { useServices } from '../services/ServicesContext';
import type { Passage } from '../store/types';
import { PackPrompt } from './PackPrompt';
import { useTranslationPack } from './TranslationPackProvider';
import { usePassageTranslation } from './usePassageTranslation';

/** Sentence pairs vary in height and are not virtualized, so they mount one page at a time. */
const PAGE_SIZE = 40;

function SentencePairs({
  sentences,
  translations,
}: {
  sentences: Sentence[];
  translations: readonly string[];
}): ReactElement {
  const { attribution } = useServices().translator;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const remainingCount = sentences.length - visibleCount;
  return (
    <>
      {attribution !== null && (
        <Typography variant="footnote" color="faint" className="px-gutter pb-1">
          {attribution}
        </Typography>
      )}
      {sentences.slice(0, visibleCount).map((sentence, index) => (
        <View key={sentence.first} className="gap-1 border-b border-hairline px-gutter py-3">
          <Typography variant="detail" color="muted" accessibilityLanguage="ja">
            {sentence.text}
          </Typography>
          <Typography selectable>{translations[index]}</Typography>
        </View>
      ))}
      {remainingCount > 0 && (
        <Button
          label={`Show more (${remainingCount} left)`}
          variant="secondary"
          className="mx-gutter mt-4"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface TranslationPanelProps {
  passage: Passage | undefined;
  sentences: Sentence[];
}

export function TranslationPanel({ passage, sentences }: TranslationPanelProps): ReactElement {
  const { languageName } = useTranslationPack();
  const state = usePassageTranslation(passage, sentences);
  return (
    <View className="border-t-8 border-sunken">
      <Column>
        <View className="flex-row flex-wrap justify-between gap-x-3 px-gutter pb-1 pt-4">
          <Typography role="heading" variant="footnoteLabel" color="faint">
            Translation
          </Typography>
          <Typography variant="footnote" color="faint">
            {languageName} · on this device
          </Typography>
        </View>
        {state.status === 'ready' ? (
          <SentencePairs sentences={sentences} translations={state.translations} />
        ) : (
          <View className="gap-3 px-gutter py-3">
            {state.status === 'needsPack' && <PackPrompt />}
            {state.status === 'translating' && <ProgressLabel label="Translating…" />}
            {state.status === 'failed' && (
              <>
                <InlineMessage message="Couldn't translate this passage." isError />
                <Button label="Try again" variant="secondary" onPress={state.retry} />
              </>
            )}
          </View>
        )}
      </Column>
    </View>
  );
}
