import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECONDARY_GRADE } from '../../engine/furigana/gradeFilter';
import { PROJECT_ROOT } from '../paths';

export interface KanjiEntry {
  literal: string;
  /** 1–6 for primary school, 7 for secondary jōyō, 8 for all others. */
  grade: number;
  /** 5 for N5 down to 1 for N1. The lists are unofficial and omit some jōyō kanji. */
  jlptLevel: number | null;
  /** Katakana. */
  onReadings: string[];
  /** Hiragana, with `.` before the okurigana and `-` marking an affix (から.い, -づら.い). */
  kunReadings: string[];
  nameReadings: string[];
  meanings: string[];
}

interface KanjidicCharacter {
  literal: string;
  grade?: number;
  jlpt?: number;
  readings?: { ja_on?: string[]; ja_kun?: string[] };
  meanings?: { en?: string[] };
  nanoris?: string[];
}

// The package exports only an ES module, which CommonJS tools cannot load synchronously.
export const KANJIDIC_PATH = join(PROJECT_ROOT, 'node_modules', 'kanjidic2-json', 'KANJIS.json');
const KANJIDIC_SECONDARY_GRADE = 8;
const NON_JOYO_GRADE = SECONDARY_GRADE + 1;
/** Officially tolerated forms of the jōyō kanji 𠮟, 頰, 塡 and 剝. KANJIDIC grades only the latter. */
const TOLERATED_JOYO_FORMS = new Set('叱頬填剥');

function computeGrade({ literal, grade }: KanjidicCharacter): number {
  if (grade === KANJIDIC_SECONDARY_GRADE || TOLERATED_JOYO_FORMS.has(literal)) {
    return SECONDARY_GRADE;
  }
  return grade !== undefined && grade < SECONDARY_GRADE ? grade : NON_JOYO_GRADE;
}

export function readKanjiEntries(): KanjiEntry[] {
  const characters = JSON.parse(readFileSync(KANJIDIC_PATH, 'utf8')) as KanjidicCharacter[];
  return characters.map(character => ({
    literal: character.literal,
    grade: computeGrade(character),
    jlptLevel: character.jlpt ?? null,
    onReadings: character.readings?.ja_on ?? [],
    kunReadings: character.readings?.ja_kun ?? [],
    nameReadings: character.nanoris ?? [],
    meanings: character.meanings?.en ?? [],
  }));
}
