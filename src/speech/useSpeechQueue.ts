import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useShowToast } from '../components/ToastProvider';
import { hasErrorCode } from '../services/serviceError';
import { useServices } from '../services/ServicesContext';
import { useSettings } from '../store/hooks';

export const NO_VOICE_MESSAGE = 'Install a Japanese voice in system settings';

interface SpeechQueue {
  /** Index into the `texts` of the running `speakAll` call, or null when silent. */
  speakingIndex: number | null;
  /** Replaces the queue with `texts`. Failures are reported in a toast. */
  speakAll(texts: string[]): Promise<void>;
  stopSpeaking(): void;
}

/** Speech stops when the screen loses focus or the app moves to the background. */
export function useSpeechQueue(): SpeechQueue {
  const { speaker } = useServices();
  const { speechRate } = useSettings();
  const showToast = useShowToast();
  const [speakingIndex, setSpeakingIndex] = useState<number | null>(null);
  const activeQueue = useRef<string[] | null>(null);

  const stopSpeaking = useCallback(() => {
    if (activeQueue.current !== null) {
      activeQueue.current = null;
      speaker.stop();
      setSpeakingIndex(null);
    }
  }, [speaker]);

  async function speakAll(texts: string[]): Promise<void> {
    const queue = [...texts];
    activeQueue.current = queue;
    try {
      for (const [index, text] of queue.entries()) {
        setSpeakingIndex(index);
        await speaker.speak(text, speechRate);
        if (activeQueue.current !== queue) {
          return;
        }
      }
    } catch (error) {
      if (activeQueue.current !== queue) {
        return;
      }
      showToast({
        message: hasErrorCode(error, 'noVoice') ? NO_VOICE_MESSAGE : "Couldn't play the voice. Try again.",
      });
    }
    stopSpeaking();
  }

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background') {
          stopSpeaking();
        }
      });
      return () => {
        subscription.remove();
        stopSpeaking();
      };
    }, [stopSpeaking]),
  );

  return { speakingIndex, speakAll, stopSpeaking };
}
