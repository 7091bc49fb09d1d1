import type { Morpheme } from './morpheme';
import type { Role } from './wordClass';

/** Whether a morpheme with `role` continues a token that starts with `headRole` and ends with `lastRole`. */
function continuesToken(headRole: Role, lastRole: Role, role: Role): boolean {
  if (lastRole === 'suruNoun') {
    return role === 'suruVerb';
  }
  if (lastRole === 'teParticle') {
    // Speech drops the い of 〜ています, so an inflection can follow て directly.
    return role === 'aspectVerb' || role === 'contractedVerb' || role === 'inflection';
  }
  if (lastRole === 'ending') {
    return false;
  }
  if (role === 'politeCopula') {
    // 高いです and 食べませんでした are polite forms of one word; 食べるでしょう is two words.
    return headRole !== 'copula' && (lastRole === 'adjective' || lastRole === 'inflection');
  }
  return role === 'inflection' || role === 'teParticle' || role === 'contractedVerb' || role === 'ending';
}

/** Returns the index after the last morpheme of the token that starts at `headIndex`. */
export function findTokenEnd(morphemes: readonly Morpheme[], headIndex: number): number {
  const headRole = morphemes[headIndex].wordClass.role;
  let index = headIndex + 1;
  if (headRole === 'standalone' || headRole === 'teParticle') {
    return index;
  }
  while (
    index < morphemes.length &&
    continuesToken(headRole, morphemes[index - 1].wordClass.role, morphemes[index].wordClass.role)
  ) {
    index++;
  }
  return index;
}
