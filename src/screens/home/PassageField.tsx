import { useFocusEffect } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Clipboard from 'lucide-react-native/icons/clipboard';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import type { RouteParams } from '../../navigation/types';
import { isBlank } from '../../passage/invisibleCharacters';
import { countCodePoints, formatCount, getLengthError, MAX_PASSAGE_LENGTH } from '../../passage/passageLimit';
import { useServices } from '../../services/ServicesContext';
import { useStore } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { FONTS, MAX_FONT_SCALE } from '../../theme/tokens';
import { isSystemPaste, preparePastedText } from './pastedText';

export function PassageField({ onSubmit }: { onSubmit(params: RouteParams['Reading']): void }): ReactElement {
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const store = useStore();
  const showToast = useShowToast();
  const [inputKey, setInputKey] = useState(0);
  const submittedDraft = useRef<string | null>(null);
  const [draft, setDraft] = useState('');
  const lengthError = getLengthError(draft);

  const clearDraft = useCallback(() => {
    // Remounts the field: the native side ignores `clear()` when it is called during a change event.
    setInputKey(key => key + 1);
    setDraft('');
  }, []);

  // Typed text stays in the field until it is in History, so a failed analysis or save loses nothing.
  useFocusEffect(
    useCallback(() => {
      if (submittedDraft.current !== null && store.findPassage(submittedDraft.current)) {
        clearDraft();
      }
      submittedDraft.current = null;
    }, [store, clearDraft]),
  );

  function submitDraft(): void {
    submittedDraft.current = draft;
    Keyboard.dismiss();
    onSubmit({ text: draft.trim(), source: 'typed' });
  }

  function submitPastedText(pastedText: string): void {
    const passage = preparePastedText(pastedText);
    if (isBlank(passage.text)) {
      showToast({ message: 'Nothing to paste. Copy some Japanese first.' });
      return;
    }
    Keyboard.dismiss();
    onSubmit({ ...passage, source: 'paste' });
  }

  function pasteFromClipboard(): void {
    clipboard
      .readText()
      .then(submitPastedText, () =>
        showToast({ message: "Couldn't read the clipboard. Paste into the field instead." }),
      );
  }

  function handleTextChange(text: string): void {
    if (isSystemPaste(draft, text)) {
      clearDraft();
      submitPastedText(text);
    } else {
      setDraft(text);
    }
  }

  return (
    <View className="gap-2">
      <View className="rounded-card bg-sunken">
        {/* Neither `value` nor `maxLength`: both disturb Japanese IME composition on iOS. */}
        <TextInput
          key={inputKey}
          aria-label="Japanese text"
          autoCapitalize="none"
          maxFontSizeMultiplier={MAX_FONT_SCALE.content}
          multiline
          onChangeText={handleTextChange}
          placeholder="Paste or type Japanese, or take a photo."
          placeholderTextColor={colors.faint}
          cursorColor={colors.accent}
          style={[styles.input, { color: colors.ink }]}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-3.5 pl-4 pr-3.5 pt-1">
          <Typography variant="footnote" color={lengthError === null ? 'faint' : 'danger'}>
            {formatCount(countCodePoints(draft))} / {formatCount(MAX_PASSAGE_LENGTH)}
          </Typography>
          <View className="max-w-full grow flex-row flex-wrap justify-end gap-2">
            <Button label="Paste" icon={Clipboard} variant="onSunken" onPress={pasteFromClipboard} />
            {!isBlank(draft) && (
              <Button label="Read" icon={ArrowRight} disabled={lengthError !== null} onPress={submitDraft} />
            )}
          </View>
        </View>
      </View>
      {lengthError !== null && <InlineMessage message={lengthError} isError />}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 136,
    padding: 16,
    paddingTop: 16,
    fontFamily: FONTS.regular,
    fontSize: 17,
    textAlignVertical: 'top',
  },
});
