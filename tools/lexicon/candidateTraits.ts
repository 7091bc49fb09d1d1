import { type Attachment, getLeftBond, getRightBond } from '../../engine/readings/attachment';
import { toKatakana } from '../../engine/text/kana';
import { computeShare, voiceReading } from './compoundCounts';
import type { EdictWord } from './edictWords';
import { isAffix, isName, type LexiconRow } from './ipadic';
import type { ReadingEvidence } from './readingCandidates';

function describePosition(row: LexiconRow): string {
  if (row.conjugationType !== '*') {
    return 'conjugated';
  }
  if (isAffix(row)) {
    return row.tag.includes('接尾') ? 'suffix' : 'prefix';
  }
  if (isName(row)) {
    return row.tag.includes('人名') ? 'person' : 'name';
  }
  return 'word';
}

function describeSupport(entryRow: LexiconRow, candidate: LexiconRow): string {
  const source = candidate.origin.split('-')[0];
  if (candidate === entryRow) {
    return `default-${source}`;
  }
  if (source === 'attested') {
    return source;
  }
  if (candidate.tag !== entryRow.tag) {
    return describePosition(candidate);
  }
  return candidate.cost - entryRow.cost < 500 ? 'tied' : 'costlier';
}

function describeReadingType(
  { surface, reading }: LexiconRow,
  { kanji, rowsBySurface }: ReadingEvidence,
): string {
  if (kanji.get(surface)?.onReadings.includes(toKatakana(reading))) {
    return 'on';
  }
  const isVoiced = rowsBySurface
    .get(surface)!
    .some(row => row.reading !== reading && voiceReading(row.reading) === reading);
  return isVoiced ? 'voiced' : 'plain';
}

function describeShare(counts: Map<string, number> | undefined, reading: string): string {
  return counts === undefined ? 'none' : String(Math.ceil(5 * computeShare(counts, reading)));
}

/** Returns the space-separated properties of `candidate` that do not name its word. */
export function describeCandidate(
  entryRow: LexiconRow,
  candidate: LexiconRow,
  word: EdictWord | undefined,
  evidence: ReadingEvidence,
): string {
  const { surface, reading } = candidate;
  return [
    surface.length === 1 ? 'kanji' : 'word',
    describePosition(entryRow),
    describeSupport(entryRow, candidate),
    word?.usage ?? 'absent',
    ['suf', 'pref'].filter(affix => word?.posCodes.some(code => code.endsWith(affix))).join('+'),
    describeReadingType(candidate, evidence),
    describeShare(evidence.compoundCounts.initial.get(surface), reading),
    describeShare(evidence.compoundCounts.final.get(surface), reading),
  ].join(' ');
}

/** These features carry what training learns about suffixes and rendaku over to words that it never saw. */
export function listPriorFeatures(traits: string, attachment: Attachment): string[] {
  const [size, position, support, usage, affixCodes, readingType, initialShare, finalShare] =
    traits.split(' ');
  const sides = `${Math.sign(getLeftBond(attachment))}${Math.sign(getRightBond(attachment))}`;
  return [
    `support:${support}`,
    `support:${support},${size},${position}`,
    `support:${support},${size},${position},${sides}`,
    `default:${support.startsWith('default')},${size},${attachment}`,
    `usage:${usage}`,
    `usage:${usage},${size},${position}`,
    `usage:${usage},${size},${sides}`,
    `affix:${affixCodes},${sides}`,
    `type:${readingType},${size},${attachment}`,
    `type:${readingType},${size},${position},${sides}`,
    `initial:${initialShare},${size},${sides}`,
    `final:${finalShare},${size},${sides}`,
  ];
}
