import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Token } from '../../../engine/token';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { ProgressLabel } from '../../components/ProgressLabel';
import { Sheet } from '../../components/Sheet';
import { ReadingPicker } from './ReadingPicker';
import { useWordDetails } from './useWordDetails';
import { WordHeader } from './WordHeader';
import { WordMeaning } from './WordMeaning';
import { WordReference } from './WordReference';
import { WordSection } from './WordSection';

interface WordSheetProps {
  tokens: readonly Token[];
  selectedIndex: number | null;
  onClose(): void;
  onPickReading(token: Token, reading: string): void;
  onSpeak(token: Token): void;
  onHeightChange(height: number): void;
}

/** Leaves room above the sheet for the tapped word and its neighbours. */
const MAX_HEIGHT_RATIO = 0.6;

export function WordSheet({
  tokens,
  selectedIndex,
  onClose,
  onPickReading,
  onSpeak,
  onHeightChange,
}: WordSheetProps): ReactElement {
  const { lookup, retry } = useWordDetails(tokens, selectedIndex);
  const details = lookup.status === 'ready' ? lookup.details : null;
  const token = selectedIndex === null ? null : (details?.token ?? tokens[selectedIndex]);
  return (
    <Sheet
      isOpen={token !== null}
      label="Word"
      hasScrim={false}
      maxHeightRatio={MAX_HEIGHT_RATIO}
      scrollResetKey={token?.index}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      {token && (
        <View key={token.index} className="px-gutter">
          <WordHeader token={token} details={details} onSpeak={() => onSpeak(token)} />
          {lookup.status === 'loading' && (
            <WordSection>
              <ProgressLabel label="Opening the dictionary…" className="min-h-row" />
            </WordSection>
          )}
          {lookup.status === 'failed' && (
            <WordSection>
              <InlineMessage isError message="Couldn't open the dictionary." />
              <Button label="Try again" icon={RotateCw} variant="secondary" onPress={retry} />
            </WordSection>
          )}
          {details && <WordMeaning details={details} />}
          {token.alternativeReadings.length > 0 && (
            <ReadingPicker token={token} onPick={reading => onPickReading(token, reading)} />
          )}
          {details && <WordReference details={details} />}
        </View>
      )}
    </Sheet>
  );
}
