import Slider from '@react-native-community/slider';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormRow } from '../components/FormRow';
import { IconButton } from '../components/IconButton';
import { InlineMessage } from '../components/InlineMessage';
import { SectionTitle } from '../components/SectionTitle';
import { Typography } from '../components/Typography';
import { useForegroundRefresh } from '../lib/useForegroundRefresh';
import { useUpdateSettings } from '../lib/useStoreWrites';
import { useServices } from '../services/ServicesContext';
import { useSettings, useStore } from '../store/hooks';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../store/types';
import { useTheme } from '../theme/ThemeProvider';
import { SIZES } from '../theme/tokens';
import { NO_VOICE_MESSAGE, useSpeechQueue } from './useSpeechQueue';

const RATE_STEP = 0.1;
const RATE_PREVIEW_TEXT = 'この速さで読み上げます。';

export function SpeechSettings(): ReactElement {
  const { colors } = useTheme();
  const { speaker } = useServices();
  const store = useStore();
  const { speechRate } = useSettings();
  const updateSettings = useUpdateSettings();
  const { speakingIndex, speakAll, stopSpeaking } = useSpeechQueue();
  const [hasVoice, setHasVoice] = useState(true);
  // The slider is uncontrolled: feeding values back during a drag makes the thumb jitter.
  const [slider, setSlider] = useState({ key: 0, initialRate: speechRate });

  useForegroundRefresh(
    useCallback(() => {
      speaker.hasJapaneseVoice().then(setHasVoice, () => setHasVoice(false));
    }, [speaker]),
  );

  /** Moves the thumb back if `thumbRate` could not be saved. */
  function resetUnsavedRate(thumbRate: number): void {
    const storedRate = store.getSettings().speechRate;
    if (Math.abs(thumbRate - storedRate) > RATE_STEP / 2) {
      setSlider({ key: slider.key + 1, initialRate: storedRate });
    }
  }

  return (
    <>
      <SectionTitle title="Speech" />
      <FormRow label="Rate">
        <View className="grow basis-56 flex-row items-center gap-2">
          <Slider
            key={slider.key}
            accessibilityLabel="Speech rate"
            // Android requires integers, so the range is in percent.
            accessibilityValue={{
              min: MIN_SPEECH_RATE * 100,
              max: MAX_SPEECH_RATE * 100,
              now: Math.round(speechRate * 100),
            }}
            minimumValue={MIN_SPEECH_RATE}
            maximumValue={MAX_SPEECH_RATE}
            step={RATE_STEP}
            value={slider.initialRate}
            onSlidingComplete={resetUnsavedRate}
            onValueChange={rate => updateSettings({ speechRate: Number(rate.toFixed(1)) })}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.hairline}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
          <Typography color="muted" style={styles.rate}>
            {speechRate.toFixed(1)}×
          </Typography>
          {speakingIndex === null ? (
            <IconButton
              icon={Volume2}
              label="Hear this rate"
              className="bg-sunken"
              onPress={() => speakAll([RATE_PREVIEW_TEXT])}
            />
          ) : (
            <IconButton
              icon={Square}
              label="Stop"
              color="accent"
              className="bg-sunken"
              onPress={stopSpeaking}
            />
          )}
        </View>
      </FormRow>
      {!hasVoice && <InlineMessage message={NO_VOICE_MESSAGE} className="px-gutter pt-3" />}
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: SIZES.touch },
  rate: { fontVariant: ['tabular-nums'] },
});
