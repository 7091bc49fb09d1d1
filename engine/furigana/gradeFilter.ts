import type { Token } from '../token';

export interface FuriganaSettings {
  furiganaOn: boolean;
  /** 0 for all kanji, 1–6 for a primary school grade, 7 for secondary school. */
  furiganaMinGrade: number;
}

export const DEFAULT_FURIGANA_SETTINGS: FuriganaSettings = { furiganaOn: true, furiganaMinGrade: 0 };

export const SECONDARY_GRADE = 7;

/** Selectable values of `furiganaMinGrade`. Grade 1 is omitted because it filters nothing. */
export const MIN_GRADE_OPTIONS: readonly number[] = [0, 2, 3, 4, 5, 6, SECONDARY_GRADE];

export function formatMinGrade(minGrade: number): string {
  if (minGrade <= 1) {
    return 'All kanji';
  }
  return minGrade === SECONDARY_GRADE ? 'Secondary and up' : `Grade ${minGrade} and up`;
}

/** A token is skipped only when all of its kanji are below `furiganaMinGrade`. */
export function shouldShowFurigana(
  token: Pick<Token, 'hasKanji' | 'kanjiGrade'>,
  settings: FuriganaSettings,
): boolean {
  return settings.furiganaOn && token.hasKanji && token.kanjiGrade >= settings.furiganaMinGrade;
}
