import {
  type Attachment,
  Bond,
  getLeftBond,
  getRightBond,
  isCompoundBond,
} from '../../engine/readings/attachment';
import { isNativeNoun } from '../../engine/readings/nativeNouns';
import { toKatakana } from '../../engine/text/kana';
import { voiceReading } from './compoundShares';
import type { EdictWord } from './edictWords';
import { isAffix, isCurated, isName, type LexiconRow, MAX_TIED_COST_GAP } from './ipadic';
import type { ReadingEvidence } from './readingCandidates';

const SHARE_BUCKET_COUNT = 5;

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
    return isCurated(candidate) ? 'default-curated' : `default-${source}`;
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
    isNativeNoun(surface) ? 'native' : 'other',
  ].join(' ');
}

/** These features carry what training learns about suffixes and rendaku over to words that it never saw. */
export function listPriorFeatures(traits: string, attachment: Attachment): string[] {
  const [size, position, support, usage, affixCodes, readingType, initialShare, finalShare, stratum] =
    traits.split(' ');
  const [leftBond, rightBond] = [getLeftBond(attachment), getRightBond(attachment)];
  const isInCompound = isCompoundBond(leftBond) || isCompoundBond(rightBond);
  const isDefault = support.startsWith('default');
  const isNamePosition = position === 'person' || position === 'name';
  // An inflection needs a verb before it, and an honorific or a surname needs a name beside it.
  const needsWordClass =
    (position === 'conjugated' && rightBond === Bond.Grammatical) ||
    (position === 'person' && (leftBond === Bond.Grammatical || rightBond === Bond.Grammatical));
  // A lone kanji that is tagged as a name usually is one before an honorific or a title (林さん, 林外相).
  const precedesTitle = leftBond === Bond.None && (rightBond === Bond.Grammatical || rightBond === Bond.Word);
  const rules = {
    curated: support === 'default-curated' && (size === 'word' || !isInCompound),
    defaultWord: size === 'word' && isDefault,
    commonWord: size === 'word' && usage === 'common' && !isNamePosition,
    defaultName: position === 'person' && isDefault && (size === 'word' || precedesTitle),
    unboundRendaku: readingType === 'voiced' && !isDefault && usage !== 'common' && leftBond === Bond.None,
    unboundOnReading:
      readingType === 'on' && support === 'attested' && usage !== 'common' && attachment === 0,
    nativeCompoundOnReading: readingType === 'on' && [leftBond, rightBond].includes(Bond.NativeNouns),
    wrongWordClass: needsWordClass && /attested|word|fix/.test(support),
  };
  // EDICT omits names, so its evidence means something else for them.
  const kind = isNamePosition ? `${size}-name` : size;
  const features = [
    ...Object.entries(rules).flatMap(([name, applies]) => (applies ? [`rule:${name}`] : [])),
    ...(isCompoundBond(rightBond) ? [`initial:${initialShare},${kind}`] : []),
    ...(isCompoundBond(leftBond)
      ? [`final:${finalShare},${kind}`, `attached:${readingType},${kind},${position}`]
      : []),
  ];
  if (size === 'word') {
    // The corpora have too few ambiguous words of several characters to learn more than this.
    const largerShare = Math.max(Number(initialShare) || 0, Number(finalShare) || 0);
    return [
      ...features,
      `wordSupport:${support},${kind}`,
      `usage:${usage},${kind}`,
      `share:${largerShare},${kind}`,
    ];
  }
  const sides = [leftBond, rightBond].map(bond => (isCompoundBond(bond) ? Bond.Word : bond)).join('');
  const source = /curated|corrected/.test(support) ? 'default-ipadic' : support;
  return [
    ...features,
    `support:${source}`,
    `support:${source},${position}`,
    `support:${source},${position},${sides}`,
    `default:${isDefault},${kind}`,
    `default:${isDefault},${kind},${attachment}`,
    `usage:${usage},${kind}`,
    `usage:${usage},${kind},${position}`,
    `usage:${usage},${kind},${isInCompound}`,
    `affix:${affixCodes},${sides}`,
    `type:${readingType},${kind},${isInCompound}`,
    `type:${readingType},${attachment}`,
    `type:${readingType},${position},${sides}`,
    `stratum:${stratum},${readingType},${sides}`,
  ];
}
