import type { Lexicon } from '../analyzer/lexiconFormat';
import type { Morpheme } from '../analyzer/morpheme';
import { isKanji } from '../text/script';

/** The kana that each dictionary-form ending conjugates to. */
const CONJUGATED_ENDINGS: Record<string, string> = {
  う: 'わいうえおっ',
  く: 'かきくけこい',
  ぐ: 'がぎぐげごい',
  す: 'さしすせそ',
  つ: 'たちつてとっ',
  ぶ: 'ばびぶべぼん',
  む: 'まみむめもん',
  る: 'らりるれろっ',
  い: 'いくかけさ',
};
const ITERATION_MARK = '々';

/** Prefers a reading whose okurigana fits `nextCharacter`, then one that needs no okurigana. */
function selectKunReading(kunReadings: string[], nextCharacter: string | undefined): string | undefined {
  const inflected = kunReadings.find(reading => {
    const okurigana = reading.split('.')[1];
    return (
      okurigana && nextCharacter && (CONJUGATED_ENDINGS[okurigana] ?? okurigana[0]).includes(nextCharacter)
    );
  });
  return inflected?.split('.')[0] ?? kunReadings.find(reading => !reading.includes('.'));
}

/** Applies the regular gemination of on readings: がく + こう is がっこう, はつ + ひょう is はっぴょう. */
function joinOnReadings(left: string, right: string): string {
  if (
    left.length > 1 &&
    /^(く[かきくけこ]|つ[かきくけこさしすせそたちつてとはひふへほ])/.test(left.slice(-1) + right)
  ) {
    return `${left.slice(0, -1)}っ${right.replace(/^[はひふへほ]/, kana => `${kana}\u309a`.normalize('NFC'))}`;
  }
  return left + right;
}

function getKanjiReadings(lexicon: Lexicon, character: string): string[] {
  const codePoint = character.codePointAt(0)!;
  const index = lexicon.kanjiCodePoints.indexOf(lexicon.standardKanji[codePoint] || codePoint);
  if (index < 0) {
    return [];
  }
  const { kanjiReadings, kanjiReadingOffsets } = lexicon;
  const record = kanjiReadings.subarray(kanjiReadingOffsets[index], kanjiReadingOffsets[index + 1]);
  return String.fromCharCode(...record).split(' ');
}

/** Returns '' if a character has no known reading. */
function guessReading(lexicon: Lexicon, text: string, start: number, end: number): string {
  const characters = Array.from(text.slice(start, end));
  const readings = characters.map((character, index) =>
    getKanjiReadings(
      lexicon,
      character === ITERATION_MARK ? (characters[index - 1] ?? text[start - 1] ?? character) : character,
    ),
  );
  if (readings.some(list => list.length === 0)) {
    return '';
  }
  const isInCompound =
    characters.length > 1 || isKanji(text.charCodeAt(start - 1)) || isKanji(text.charCodeAt(end));
  const kunReading = isInCompound ? undefined : selectKunReading(readings[0].slice(1), text[end]);
  return kunReading ?? readings.map(list => list[0]).reduce(joinOnReadings);
}

/** Gives each kanji morpheme that is not a lexicon word the likeliest readings of its characters. */
export function guessReadings(lexicon: Lexicon, text: string, morphemes: readonly Morpheme[]): void {
  const { kanjiGrades } = lexicon;
  for (let index = 0; index < morphemes.length; index++) {
    const morpheme = morphemes[index];
    if (
      morpheme.ruby.length === 0 &&
      morpheme.reading === null &&
      kanjiGrades[text.charCodeAt(morpheme.start)] > 0
    ) {
      const { start, end } = morpheme;
      const previousSpan = morphemes[index - 1]?.ruby[0];
      const repeatsKanji = text.slice(start, end) === ITERATION_MARK && previousSpan?.start === start - 1;
      const reading = repeatsKanji ? previousSpan.reading : guessReading(lexicon, text, start, end);
      if (reading !== '') {
        morpheme.ruby = [{ start, end, reading }];
        morpheme.isReadingGuessed = true;
      }
    }
  }
}
