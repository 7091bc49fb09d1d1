/** Includes 々, 〆, 〇 and the radical and compatibility forms that PDFs substitute for kanji. */
export function isKanji(codePoint: number): boolean {
  if (codePoint >= 0x3400) {
    return (
      codePoint <= 0x4dbf ||
      (codePoint >= 0x4e00 && codePoint <= 0x9fff) ||
      (codePoint >= 0xf900 && codePoint <= 0xfaff) ||
      (codePoint >= 0x20000 && codePoint <= 0x3ffff)
    );
  }
  return (codePoint >= 0x3005 && codePoint <= 0x3007) || (codePoint >= 0x2e80 && codePoint <= 0x2fd5);
}

export function isHiragana(codePoint: number): boolean {
  return codePoint >= 0x3041 && codePoint <= 0x309f;
}

/** Includes ー and half-width katakana; excludes the middle dot. */
function isKatakana(codePoint: number): boolean {
  return (
    (codePoint >= 0x30a1 && codePoint <= 0x30ff && codePoint !== 0x30fb) ||
    (codePoint >= 0xff66 && codePoint <= 0xff9f)
  );
}

export function isKana(codePoint: number): boolean {
  return isHiragana(codePoint) || isKatakana(codePoint);
}

export function isJapanese(codePoint: number): boolean {
  return isKana(codePoint) || isKanji(codePoint);
}

function containsCodePoint(text: string, predicate: (codePoint: number) => boolean): boolean {
  for (let offset = 0; offset < text.length; offset++) {
    if (predicate(text.codePointAt(offset)!)) {
      return true;
    }
  }
  return false;
}

export function containsKanji(text: string): boolean {
  return containsCodePoint(text, isKanji);
}

export function containsKana(text: string): boolean {
  return containsCodePoint(text, isKana);
}

export function containsJapanese(text: string): boolean {
  return containsCodePoint(text, isJapanese);
}
