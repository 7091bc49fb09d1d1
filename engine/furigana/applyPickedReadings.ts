import { getSourceEnd, getSourceStart, replaceMatches } from '../text/mappedText';
import { normalizeText } from '../text/normalize';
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
  const mapped = replaceMatches(normalizeText(token.surface), /\s+/g, () => '');
  return alignReading(mapped.text, reading).map(span => ({
    start: token.start + getSourceStart(mapped, span.start),
    end: token.start + getSourceEnd(mapped, span.end),
    reading: span.reading,
  }));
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
