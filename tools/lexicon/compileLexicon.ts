import {
  AMBIGUOUS_FLAG,
  HEADER_LENGTH,
  type Lexicon,
  LEXICON_SIGNATURE,
  SECTION_NAMES,
} from '../../engine/analyzer/lexiconFormat';
import { compileContextModel } from './compileContextModel';
import { compileKanji } from './compileKanji';
import { type ContextModel, listCostFeatures, sumWeights, type Weights } from './modelFiles';
import type { Vocabulary } from './vocabulary';
import { createWordEncoder } from './wordEncoder';

function serializeLexicon(lexicon: Lexicon): Uint8Array<ArrayBuffer> {
  const header = [LEXICON_SIGNATURE];
  const chunks: Uint8Array[] = [];
  let byteOffset = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;
  for (const name of SECTION_NAMES) {
    const section = lexicon[name];
    // Padding to four bytes aligns the next section for any element type.
    const padding = new Uint8Array(-section.byteLength & 3);
    header.push(byteOffset, section.length);
    chunks.push(new Uint8Array(section.buffer, section.byteOffset, section.byteLength), padding);
    byteOffset += section.byteLength + padding.length;
  }
  return Buffer.concat([new Uint8Array(Uint32Array.from(header).buffer), ...chunks]);
}

/** Returns a function that compiles `vocabulary` with learned weights into the bytes of a lexicon file. */
export function createLexiconCompiler(
  vocabulary: Vocabulary,
): (costWeights: Weights<string>, model: ContextModel) => Uint8Array<ArrayBuffer> {
  const { sections, entryRows } = vocabulary;
  const encoder = createWordEncoder();
  const entryWords = Int32Array.from(entryRows, encoder.encodeWord);
  return (costWeights, model) => {
    const { listOffsets, ...modelSections } = compileContextModel(vocabulary, model, encoder);
    const entryCosts = sections.entryCosts.map((packedCost, entry) => {
      const learnedCost = sumWeights(costWeights, listCostFeatures(entryRows[entry]));
      return (packedCost + (learnedCost << 16)) | (listOffsets[entry] === 0 ? 0 : AMBIGUOUS_FLAG);
    });
    return serializeLexicon({
      ...sections,
      entryCosts,
      entryWords: entryWords.map((word, entry) => listOffsets[entry] || word),
      ...modelSections,
      ...encoder.buildSections(),
      ...compileKanji(vocabulary),
    });
  };
}
