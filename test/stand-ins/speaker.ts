import { ServiceError } from '../../src/services/serviceError';
import type { Speaker } from '../../src/services/speaker';

interface SpeakerStandIn extends Speaker {
  readonly utterances: { text: string; rate: number }[];
  isSpeaking(): boolean;
  /** Ends the current utterance as if it had played to the end. */
  finishUtterance(): void;
}

/** Records calls and plays nothing. */
export function createSpeakerStandIn({ hasVoice = true } = {}): SpeakerStandIn {
  const utterances: SpeakerStandIn['utterances'] = [];
  let resolveUtterance: (() => void) | null = null;

  function finishUtterance(): void {
    resolveUtterance?.();
    resolveUtterance = null;
  }

  return {
    utterances,
    finishUtterance,
    stop: finishUtterance,
    isSpeaking: () => resolveUtterance !== null,
    hasJapaneseVoice: async () => hasVoice,
    async speak(text, rate) {
      if (!hasVoice) {
        throw new ServiceError('noVoice', 'No Japanese voice is installed');
      }
      finishUtterance();
      utterances.push({ text, rate });
      await new Promise<void>(resolve => {
        resolveUtterance = resolve;
      });
    },
  };
}
