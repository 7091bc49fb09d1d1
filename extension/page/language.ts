import { containsJapanese, containsKana, containsKanji } from '../../engine/text/script';

/** Chinese text borrows an occasional の, while even dense Japanese headlines exceed this share. */
const MIN_KANA_SHARE = 0.15;
/** A page declared Japanese may have this many kanji without any kana, as a menu or a table can. */
const MAX_KANJI_WITHOUT_KANA = 200;

interface LanguageEvidence {
  languageTag: string;
  text: string;
  /** The previous result for the page. It keeps a mixed-language feed from switching on and off. */
  wasJapanese: boolean;
}

export function isJapanesePage({ languageTag, text, wasJapanese }: LanguageEvidence): boolean {
  const letters = containsJapanese(text) ? (text.match(/\p{L}/gu) ?? []) : [];
  const kanaCount = letters.filter(containsKana).length;
  const kanjiCount = letters.filter(containsKanji).length;
  const japaneseCount = kanaCount + kanjiCount;
  if (/^ja($|[-_])/i.test(languageTag)) {
    return kanaCount > 0 || kanjiCount <= MAX_KANJI_WITHOUT_KANA;
  }
  return kanaCount > japaneseCount * MIN_KANA_SHARE && (wasJapanese || japaneseCount > letters.length / 2);
}
