import type { TextRange } from '../../engine/token';

/** One line of a sense-labelled corpus. */
export interface LabelledWord extends TextRange {
  id: string;
  text: string;
  headword: string;
  reading: string;
  senseNumber: number;
  glosses: string[];
}
