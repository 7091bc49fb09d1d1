import type { Token } from '../../engine/token';
import { normalizeSentence } from '../passage/sentences';

const PARTICLE_PRONUNCIATIONS: Record<string, string> = { は: 'わ', へ: 'え' };

/** Voices take hiragana は and へ for particles, so a reading spells them in katakana. */
function getKanaSpelling(token: Token): string {
  return token.hasKanji ? token.reading.replace(/は/g, 'ハ').replace(/へ/g, 'ヘ') : token.reading;
}

export function getWordSpeechText(token: Token): string {
  const particlePronunciation = token.pos === 'particle' ? PARTICLE_PRONUNCIATIONS[token.reading] : undefined;
  return particlePronunciation ?? getKanaSpelling(token);
}

/** Kanji give a voice its accent, so only words that it could misread are replaced by kana. */
export function getSentenceSpeechText(tokens: readonly Token[]): string {
  const spellings = tokens.map(token =>
    token.alternativeReadings.length > 0 || token.isReadingGuessed ? getKanaSpelling(token) : token.surface,
  );
  return normalizeSentence(spellings.join(''));
}
