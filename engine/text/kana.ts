const KATAKANA_OFFSET = 0x60;

function shiftRange(text: string, firstCode: number, lastCode: number, shift: number): string {
  let shifted = '';
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    shifted += String.fromCharCode(code >= firstCode && code <= lastCode ? code + shift : code);
  }
  return shifted;
}

export function toHiragana(text: string): string {
  return shiftRange(text, 0x30a1, 0x30f6, -KATAKANA_OFFSET);
}

export function toKatakana(text: string): string {
  return shiftRange(text, 0x3041, 0x3096, KATAKANA_OFFSET);
}
