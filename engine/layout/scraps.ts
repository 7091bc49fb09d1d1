import type { TextScorer } from '../analyzer/types';
import { FULL_WIDTH, HIRAGANA } from './characterClasses';
import { averageByCharacter } from './layoutLine';
import { getRegionText } from './regions';
import type { Section } from './sections';
import { computeMedianBy } from './statistics';

/**
 * The confidence that a section needs, as a fraction of the page's median. Recognizers calibrate it
 * differently, and Apple's rate much correct text low, so text that reads as Japanese needs very little.
 */
const MIN_CONFIDENCE_RATIOS = { plausible: 0.1, long: 0.25, short: 0.5, tiny: 0.75 };
const MAX_SHORT_LENGTH = 6;
const MAX_TINY_SIZE_RATIO = 0.55;
/** Ordinary Japanese has a lower lattice cost than this per character. */
const MAX_COST_PER_CHARACTER = 2700;

/** The lexicon lists few of the exclamations in manga. */
const EXCLAMATION = new RegExp(`^[${HIRAGANA}ー〜…！？!?]{2,}$`);
const JAPANESE_SPELLING = new RegExp(`^(?![、。」』）ー])[${FULL_WIDTH}0-9!? ]+$`);

function isPlausible(text: string, scoreText: TextScorer): boolean {
  return (
    EXCLAMATION.test(text) ||
    (JAPANESE_SPELLING.test(text) && scoreText(text) <= MAX_COST_PER_CHARACTER * (text.length + 1))
  );
}

function classifySection(
  section: Section,
  bodySize: number,
  scoreText: TextScorer,
): keyof typeof MIN_CONFIDENCE_RATIOS {
  const text = getRegionText(section);
  if (section.rows.some(row => row.role !== 'text') || isPlausible(text, scoreText)) {
    return 'plausible';
  }
  if (text.length > MAX_SHORT_LENGTH) {
    return 'long';
  }
  return section.characterSize < MAX_TINY_SIZE_RATIO * bodySize ? 'tiny' : 'short';
}

/** Returns the sections that are probably artwork or dirt read as text. */
export function findScraps(sections: readonly Section[], bodySize: number, scoreText: TextScorer): Section[] {
  const rows = sections.flatMap(section => section.rows);
  const pageConfidence = computeMedianBy(
    rows,
    row => row.confidence,
    row => row.text.length,
  );
  return sections.filter(section => {
    const ratio = averageByCharacter(section.rows, row => row.confidence) / pageConfidence;
    return (
      ratio < MIN_CONFIDENCE_RATIOS.tiny &&
      ratio < MIN_CONFIDENCE_RATIOS[classifySection(section, bodySize, scoreText)]
    );
  });
}
