import { ServiceError } from '../../src/services/serviceError';
import type { Speaker } from '../../src/services/speaker';

function findLocalVoice(): SpeechSynthesisVoice | undefined {
  return speechSynthesis.getVoices().find(voice => voice.localService && voice.lang.startsWith('ja'));
}

async function speak(text: string, rate: number): Promise<void> {
  const voice = findLocalVoice();
  if (voice === undefined) {
    throw new ServiceError('noVoice', 'The browser has no local Japanese voice');
  }
  speechSynthesis.cancel();
  await new Promise<void>((resolve, reject) => {
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang, rate });
    utterance.onend = () => resolve();
    utterance.onerror = ({ error }) =>
      error === 'canceled' || error === 'interrupted'
        ? resolve()
        : reject(new Error(`Speech failed: ${error}`));
    speechSynthesis.speak(utterance);
  });
}

export function createBrowserSpeaker(): Speaker {
  // The first call starts loading the voice list.
  speechSynthesis.getVoices();
  return {
    hasJapaneseVoice: async () => findLocalVoice() !== undefined,
    speak,
    stop: () => speechSynthesis.cancel(),
  };
}
