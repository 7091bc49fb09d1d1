import type { Morpheme } from '../analyzer/morpheme';
import { GIVEN_NAME_CONNECTION_ID, HONORIFIC_CONNECTION_ID, SURNAME_CONNECTION_ID } from './attachment';

/** Whether the morpheme at `index` is the surname or the given name of a full name, such as 林 in 林健太. */
export function isInFullName(morphemes: readonly Morpheme[], index: number): boolean {
  const surnameIndex = morphemes[index].connectionId === GIVEN_NAME_CONNECTION_ID ? index - 1 : index;
  if (
    surnameIndex < 0 ||
    morphemes[surnameIndex].connectionId !== SURNAME_CONNECTION_ID ||
    morphemes[surnameIndex + 1]?.connectionId !== GIVEN_NAME_CONNECTION_ID
  ) {
    return false;
  }
  // The lattice also tags an unknown two-kanji compound as a name, so that length needs an honorific.
  const nameLength = morphemes[surnameIndex + 1].end - morphemes[surnameIndex].start;
  return nameLength > 2 || morphemes[surnameIndex + 2]?.connectionId === HONORIFIC_CONNECTION_ID;
}
