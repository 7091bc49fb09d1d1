import { toSearchKey } from '../../../engine/dictionary/database';
import type { EntryRecord, FormRecord } from '../../../engine/dictionary/records';
import type { EdictEntry } from '../../edrdg/edict';
import { groupBy } from '../../../engine/groupBy';

const IRREGULAR_FORM_PATTERN = /^[iors][Kko]$/;
/** Etymology such as "(ger: Arbeit)" or "(wasei: salary man)", which is not part of the meaning. */
const SOURCE_LANGUAGE_PATTERN = / \((?:[a-z]{3}|wasei)(?<!lit|fig|esp|usu):[^()]*(?:\([^()]*\)[^()]*)*\)/g;

function toFormRecord({ headword, reading, isCommon, formTags }: EdictEntry): FormRecord {
  const isIrregular = formTags.some(tag => IRREGULAR_FORM_PATTERN.test(tag));
  return { spelling: headword, reading, usage: isCommon ? 'common' : isIrregular ? 'irregular' : 'regular' };
}

/** Synonyms can have identical senses, so lines are one word only if a spelling or reading links them. */
function groupLinkedLines(lines: EdictEntry[]): EdictEntry[][] {
  const foldReading = (line: EdictEntry): string => toSearchKey(line.reading).replace(/[・ー]/g, '');
  let groups: EdictEntry[][] = [];
  for (const line of lines) {
    const linkedGroups = groups.filter(group =>
      group.some(other => other.headword === line.headword || foldReading(other) === foldReading(line)),
    );
    groups = [...groups.filter(group => !linkedGroups.includes(group)), [...linkedGroups.flat(), line]];
  }
  return groups;
}

/** Merges EDICT's one line per spelling and reading into one record per word. */
export function mergeEntries(lines: readonly EdictEntry[]): EntryRecord[] {
  const linesBySenses = groupBy(lines, line => JSON.stringify(line.senses));
  return [...linesBySenses.values()].flatMap(groupLinkedLines).map((group, index) => {
    const forms = group.map(toFormRecord);
    return {
      id: index + 1,
      forms: ['common', 'regular', 'irregular'].flatMap(usage => forms.filter(form => form.usage === usage)),
      senses: group[0].senses.map(({ pos, tags, glosses }) => ({
        pos,
        tags,
        glosses: glosses.map(gloss => gloss.replace(SOURCE_LANGUAGE_PATTERN, '')),
        weights: new Map(),
      })),
      kanaWeights: new Map(),
    };
  });
}
