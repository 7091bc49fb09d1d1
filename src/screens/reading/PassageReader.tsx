import { useMemo, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Token } from '../../../engine/token';
import { Column } from '../../components/Column';
import { useShowToast } from '../../components/ToastProvider';
import { useHistoryWrite } from '../../lib/useStoreWrites';
import { groupIntoSentences, joinSurfaces } from '../../passage/sentences';
import { useServices } from '../../services/ServicesContext';
import { getSentenceSpeechText, getWordSpeechText } from '../../speech/speechText';
import { useSpeechQueue } from '../../speech/useSpeechQueue';
import { usePassage, useSettings } from '../../store/hooks';
import type { PassageSource } from '../../store/types';
import { useTranslationPack } from '../../translation/TranslationPackProvider';
import { TranslationPanel } from '../../translation/TranslationPanel';
import { UnsupportedMessage } from '../../translation/UnsupportedMessage';
import { getStoredTranslation } from '../../translation/usePassageTranslation';
import { WordSheet } from '../word/WordSheet';
import { PassageList } from './PassageList';
import { ReadingToolbar, TOOLBAR_HEIGHT } from './ReadingToolbar';
import { useDictionaryPreload } from './useDictionaryPreload';
import { usePickedReadings } from './usePickedReadings';

export interface WordSelection {
  /** The index of the token in the Word sheet, or null while the sheet is closed. */
  selectedIndex: number | null;
  onSelect(tokenIndex: number | null): void;
}

interface PassageReaderProps extends WordSelection {
  analyzedTokens: Token[];
  /** Undefined if the passage could not be saved. */
  initialPassageId: string | undefined;
  source: PassageSource;
  hasJapanese: boolean;
}

/** The analyzed passage with its toolbar, Word sheet and translation panel. */
export function PassageReader({
  analyzedTokens,
  initialPassageId,
  source,
  hasJapanese,
  selectedIndex,
  onSelect,
}: PassageReaderProps): ReactElement {
  const { clipboard } = useServices();
  const { targetLang } = useSettings();
  const insets = useSafeAreaInsets();
  const showToast = useShowToast();
  const writeHistory = useHistoryWrite();
  const pack = useTranslationPack();
  const passageSpeech = useSpeechQueue();
  const wordSpeech = useSpeechQueue();
  useDictionaryPreload();

  const [passageId, setPassageId] = useState(initialPassageId);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isTranslationRequested, setIsTranslationRequested] = useState(false);

  const passage = usePassage(passageId);
  const { tokens, picks, pickReading } = usePickedReadings(analyzedTokens, passage);
  const sentences = useMemo(() => groupIntoSentences(analyzedTokens), [analyzedTokens]);
  const isUnsupported =
    pack.status === 'unsupported' && getStoredTranslation(passage, sentences, targetLang) === null;
  const canTranslate = hasJapanese && !isUnsupported;
  const isTranslationOpen = isTranslationRequested && canTranslate;
  const { speakingIndex } = passageSpeech;

  function toggleSpeech(): void {
    if (speakingIndex !== null) {
      passageSpeech.stopSpeaking();
      return;
    }
    wordSpeech.stopSpeaking();
    passageSpeech.speakAll(
      sentences.map(({ first, last }) => getSentenceSpeechText(tokens.slice(first, last + 1))),
    );
  }

  function speakWord(token: Token): void {
    passageSpeech.stopSpeaking();
    wordSpeech.speakAll([getWordSpeechText(token)]);
  }

  function toggleFavorite(): void {
    writeHistory(store => {
      const { id, isFavorite } = passage ?? store.recordPassage(joinSurfaces(tokens), source);
      setPassageId(id);
      store.setFavorite(id, !isFavorite);
      if (passage === undefined && picks.length > 0) {
        store.setPickedReadings(id, picks);
      }
    });
  }

  function copyText(): void {
    clipboard.writeText(joinSurfaces(tokens)).then(
      () => showToast({ message: 'Copied' }),
      () => showToast({ message: "Couldn't copy the text. Try again." }),
    );
  }

  return (
    <>
      <PassageList
        tokens={tokens}
        sentences={sentences}
        selectedIndex={selectedIndex}
        spokenRange={speakingIndex === null ? undefined : sentences[speakingIndex]}
        coveredHeight={selectedIndex === null ? 0 : Math.max(0, sheetHeight - TOOLBAR_HEIGHT - insets.bottom)}
        panel={
          isTranslationOpen && <TranslationPanel key={targetLang} passage={passage} sentences={sentences} />
        }
        footnote={
          hasJapanese &&
          isUnsupported && (
            <Column className="px-gutter">
              <UnsupportedMessage />
            </Column>
          )
        }
        onSelect={onSelect}
      />
      <ReadingToolbar
        canTranslate={canTranslate}
        isTranslationOpen={isTranslationOpen}
        isSpeaking={speakingIndex !== null}
        isFavorite={passage?.isFavorite ?? false}
        onToggleTranslation={() => setIsTranslationRequested(!isTranslationRequested)}
        onToggleSpeech={toggleSpeech}
        onToggleFavorite={toggleFavorite}
        onCopy={copyText}
      />
      <WordSheet
        tokens={tokens}
        selectedIndex={selectedIndex}
        onClose={() => onSelect(null)}
        onHeightChange={setSheetHeight}
        onPickReading={pickReading}
        onSpeak={speakWord}
      />
    </>
  );
}
