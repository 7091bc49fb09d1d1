import {
  type Attachment,
  Bond,
  getLeftBond,
  getRightBond,
  isCompoundBond,
} from '../../engine/readings/attachment';
import { toKatakana } from '../../engine/text/kana';
import { voiceReading } from './compoundShares';
import type { EdictWord } from './edictWords';
import { isAffix, isName, type LexiconRow } from './ipadic';
import type { ReadingEvidence } from './readingCandidates';

const SHARE_BUCKET_COUNT = 5;
const MAX_TIED_COST_GAP = 500;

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
  return candidate.cost - entryRow.cost < MAX_TIED_COST_GAP ? 'tied' : 'costlier';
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

function describeShare(shares: Map<string, number> | undefined, reading: string): string {
  return shares === undefined ? 'none' : String(Math.ceil(SHARE_BUCKET_COUNT * (shares.get(reading) ?? 0)));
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
    describeShare(evidence.compoundShares.initial.get(surface), reading),
    describeShare(evidence.compoundShares.final.get(surface), reading),
  ].join(' ');
}

/** These features carry what training learns about suffixes and rendaku over to words that it never saw. */
export function listPriorFeatures(traits: string, attachment: Attachment): string[] {
  const [size, position, support, usage, affixCodes, readingType, initialShare, finalShare] =
    traits.split(' ');
  const bonds = [getLeftBond(attachment), getRightBond(attachment)];
  const sides = bonds.map(bond => (isCompoundBond(bond) ? Bond.Word : bond)).join('');
  const isInCompound = bonds.some(isCompoundBond);
  const isDefault = support.startsWith('default');
  const rules = {
    listed: support === 'default-own' && (size === 'word' || !isInCompound),
    unboundRendaku: readingType === 'voiced' && !isDefault && usage !== 'common' && bonds[0] === Bond.None,
    // An inflection needs a verb before it, and an honorific a name.
    wrongWordClass:
      /conjugated|person/.test(position) &&
      bonds[1] === Bond.Grammatical &&
      /attested|word|fix/.test(support),
  };
  const learnedSupport = /own|corrected/.test(support) ? 'default-ipadic' : support;
  // EDICT omits names, so its evidence means something else for them.
  const kind = /person|name/.test(position) ? `${size}-name` : size;
  return [
    ...Object.entries(rules).flatMap(([name, applies]) => (applies ? [`rule:${name}`] : [])),
    `support:${learnedSupport}`,
    `support:${learnedSupport},${size},${position}`,
    `support:${learnedSupport},${size},${position},${sides}`,
    `default:${isDefault},${kind}`,
    `default:${isDefault},${kind},${attachment}`,
    `usage:${usage},${kind}`,
    `usage:${usage},${kind},${position}`,
    `usage:${usage},${kind},${isInCompound}`,
    `affix:${affixCodes},${sides}`,
    `type:${readingType},${kind},${isInCompound}`,
    `type:${readingType},${size},${attachment}`,
    `type:${readingType},${size},${position},${sides}`,
    ...(isCompoundBond(bonds[1]) ? [`initial:${initialShare},${kind}`] : []),
    ...(isCompoundBond(bonds[0]) ? [`final:${finalShare},${kind}`] : []),
  ];
}
