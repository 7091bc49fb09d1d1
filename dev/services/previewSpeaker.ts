import type { Speaker } from '../../src/services/speaker';
import { createSpeakerStandIn } from '../../test/stand-ins/speaker';
import { getSwitch, type Switches } from '../switches';
import { createBrowserSpeaker } from './browserSpeaker';

const MILLISECONDS_PER_CHARACTER = 150;

/** Takes as long as a voice would, to show the speaking state on a computer without one. */
function createSilentSpeaker(): Speaker {
  const standIn = createSpeakerStandIn();
  return {
    ...standIn,
    speak(text, rate) {
      const timer = setTimeout(standIn.finishUtterance, (text.length * MILLISECONDS_PER_CHARACTER) / rate);
      return standIn.speak(text, rate).finally(() => clearTimeout(timer));
    },
  };
}

export function createPreviewSpeaker(): Speaker {
  const speakers: Record<Switches['voice'], Speaker> = {
    browser: createBrowserSpeaker(),
    silent: createSilentSpeaker(),
    none: createSpeakerStandIn({ hasVoice: false }),
  };
  return {
    hasJapaneseVoice: () => speakers[getSwitch('voice')].hasJapaneseVoice(),
    speak: (text, rate) => speakers[getSwitch('voice')].speak(text, rate),
    stop: () => Object.values(speakers).forEach(speaker => speaker.stop()),
  };
}
