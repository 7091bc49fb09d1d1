// The last kana of the nine godan classes, in each vowel row.
const A_ROW = 'わかがさたなばまら';
const I_ROW = 'いきぎしちにびみり';
const U_ROW = 'うくぐすつぬぶむる';
const E_ROW = 'えけげせてねべめれ';
const VOICE_SUFFIX_PATTERN = /(れる|せる|す)$/;

/** Returns an empty string when `stem` does not end in `row`. */
function toGodanVerb(stem: string, row: string): string {
  const column = stem.length > 1 ? row.indexOf(stem[stem.length - 1]) : -1;
  return column < 0 ? '' : stem.slice(0, -1) + U_ROW[column];
}

/** Returns the verb of which `verb` would be the passive, causative or potential, or an empty string. */
export function findBaseVerb(verb: string): string {
  return (
    toGodanVerb(verb.replace(VOICE_SUFFIX_PATTERN, ''), A_ROW) || toGodanVerb(verb.replace(/る$/, ''), E_ROW)
  );
}

/** Returns the verbs that `stem` may belong to (おき → おく, おきる). */
export function listVerbsOfStem(stem: string): [godanVerb: string, ichidanVerb: string] {
  return [toGodanVerb(stem, I_ROW), `${stem}る`];
}
