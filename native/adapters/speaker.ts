import { ServiceError } from '../../src/services/serviceError';
import type { Speaker } from '../../src/services/speaker';
import type { PhonePlatform } from '../../src/services/system';
import type { SpeechVoice, SystemSpeaker } from '../module/specs/SystemSpeaker.nitro';
import { withTimeout } from './withTimeout';

const VOICE_LOOKUP_TIMEOUT_MS = 10_000;
/** Android rejects more than 4,000 UTF-16 code units, and a code point takes at most two. */
const UTTERANCE_CHUNK_PATTERN = /[\s\S]{1,1900}/gu;

const IOS_NORMAL_RATE = 0.5;
/** Above the normal rate iOS accelerates much faster than linearly: 0.58 is about 1.5 times as fast. */
const IOS_FAST_RATE_SLOPE = 0.16;

function convertRate(rate: number, platform: PhonePlatform): number {
  if (platform === 'android') {
    return rate;
  }
  return rate <= 1 ? rate * IOS_NORMAL_RATE : IOS_NORMAL_RATE + (rate - 1) * IOS_FAST_RATE_SLOPE;
}

function selectOfflineVoice(voices: SpeechVoice[]): SpeechVoice | undefined {
  return voices
    .filter(voice => !voice.requiresNetwork && !voice.requiresDownload)
    .sort(
      (first, second) => second.quality - first.quality || first.identifier.localeCompare(second.identifier),
    )[0];
}

export function createSpeaker(systemSpeaker: SystemSpeaker, platform: PhonePlatform): Speaker {
  // Listing voices is slow enough on Android to cause a pause between sentences.
  let cachedVoice: SpeechVoice | undefined;
  let stopCount = 0;

  async function findVoice(): Promise<SpeechVoice | undefined> {
    const voices = await withTimeout(
      systemSpeaker.listJapaneseVoices(),
      VOICE_LOOKUP_TIMEOUT_MS,
      'listJapaneseVoices',
    );
    cachedVoice = selectOfflineVoice(voices);
    return cachedVoice;
  }

  function stopSpeaking(): void {
    stopCount += 1;
    systemSpeaker.stopSpeaking();
  }

  async function speakText(text: string, rate: number): Promise<void> {
    stopSpeaking();
    const initialStopCount = stopCount;
    const voice = cachedVoice ?? (await findVoice());
    if (voice === undefined) {
      throw new ServiceError('noVoice', 'No installed Japanese voice works offline');
    }
    try {
      for (const chunk of text.match(UTTERANCE_CHUNK_PATTERN) ?? []) {
        if (stopCount !== initialStopCount) {
          return;
        }
        await systemSpeaker.speakText(chunk, voice.identifier, convertRate(rate, platform));
      }
    } catch (error) {
      cachedVoice = undefined;
      throw error;
    }
  }

  return {
    hasJapaneseVoice: async () => (await findVoice()) !== undefined,
    speak: speakText,
    stop: stopSpeaking,
  };
}
