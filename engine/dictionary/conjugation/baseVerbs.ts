// The last kana of the nine godan classes, in each vowel row.
const A_ROW = 'わかがさたなばまら';
const I_ROW = 'いきぎしちにびみり';
const U_ROW = 'うくぐすつぬぶむる';
const E_ROW = 'えけげせてねべめれ';

/** Returns an empty string when `stem` does not end in `row`. */
function toGodanVerb(stem: string, row: string): string {
  const column = stem.length > 1 ? row.indexOf(stem[stem.length - 1]) : -1;
  return column < 0 ? '' : stem.slice(0, -1) + U_ROW[column];
}

/** 読める → 読む. Returns an empty string when `verb` cannot be a potential form. */
export function removePotential(verb: string): string {
  return toGodanVerb(verb.replace(/る$/, ''), E_ROW);
}

/** 読む → 読める. */
export function addPotential(godanVerb: string): string {
  return `${godanVerb.slice(0, -1)}${E_ROW[U_ROW.indexOf(godanVerb.slice(-1))]}る`;
}

/** 読まれる, 読ませる, 読ます → 読む. Returns an empty string for any other form. */
export function removeVoice(verb: string): string {
  return toGodanVerb(verb.replace(/(れる|せる|す)$/, ''), A_ROW);
}

/** Each returns a verb that a continuative stem may belong to: おき → おく, おきる. */
export const STEM_CONVERTERS: readonly ((stem: string) => string)[] = [
  stem => toGodanVerb(stem, I_ROW),
  stem => `${stem}る`,
];
