import type { RubySpan, Token } from '../token';
import { alignReading } from './alignReading';

function countCommonPrefix(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length++;
  }
  return length;
}

function realignRuby(token: Token, reading: string): RubySpan[] {
  const [firstSpan] = token.ruby;
  if (token.pos === 'number' && firstSpan !== undefined && firstSpan.start > token.start) {
    // The digits are bare (2026年), so their part of the reading stays out of the ruby.
    const digitsLength = token.reading.lastIndexOf(firstSpan.reading);
    const okuriganaLength = token.reading.length - digitsLength - firstSpan.reading.length;
    const hasSameDigits = countCommonPrefix(token.reading, reading) >= digitsLength;
    const counterReading = reading.slice(digitsLength, reading.length - okuriganaLength);
    return [hasSameDigits ? { ...firstSpan, reading: counterReading } : firstSpan, ...token.ruby.slice(1)];
  }
  // The existing spans already map the kanji runs to the source text.
  const spans = alignReading(token.normalizedSurface, reading);
  return spans.length === token.ruby.length
    ? token.ruby.map((span, index) => ({ ...span, reading: spans[index].reading }))
    : [{ start: token.start, end: token.end, reading }];
}

/** Replaces the stem of `token.lemmaReading`: からかった → つらかった turns からい into つらい. */
function deriveLemmaReading(token: Token, reading: string): string {
  const stemLength = countCommonPrefix(token.reading, token.lemmaReading);
  const inflectionLength = token.reading.length - stemLength;
  return reading.slice(0, reading.length - inflectionLength) + token.lemmaReading.slice(stemLength);
}

function applyReading(token: Token, reading: string): Token {
  return {
    ...token,
    reading,
    lemmaReading: deriveLemmaReading(token, reading),
    ...token.lemmasByReading?.[reading],
    ruby: realignRuby(token, reading),
    alternativeReadings: [token.reading, ...token.alternativeReadings.filter(other => other !== reading)],
    isReadingGuessed: false,
  };
}

/** Ignores a pick that does not match the range and one of the `alternativeReadings` of a token. */
export function applyPickedReadings(tokens: readonly Token[], picked: readonly RubySpan[]): readonly Token[] {
  if (picked.length === 0) {
    return tokens;
  }
  const picksByStart = new Map(picked.map(pick => [pick.start, pick]));
  return tokens.map(token => {
    const pick = picksByStart.get(token.start);
    return pick?.end === token.end && token.alternativeReadings.includes(pick.reading)
      ? applyReading(token, pick.reading)
      : token;
  });
}
