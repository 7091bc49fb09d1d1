import type { ReactElement } from 'react';
import { InlineMessage } from '../components/InlineMessage';
import { useServices } from '../services/ServicesContext';
import { useTranslationPack } from './TranslationPackProvider';

const NO_LANGUAGES_MESSAGES = {
  ios: 'Translation needs iOS 18 or later.',
  android: "This device doesn't offer translation.",
};

/** Explains why translation is disabled. */
export function UnsupportedMessage({ className }: { className?: string }): ReactElement {
  const { system } = useServices();
  const { languages, languageName } = useTranslationPack();
  const message =
    languages.length > 0
      ? `This device can't translate Japanese to ${languageName}. Choose another language in Settings.`
      : NO_LANGUAGES_MESSAGES[system.platform];
  return <InlineMessage message={message} className={className} />;
}
