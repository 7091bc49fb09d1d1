import contextRules from '../../../data/numbers/contextRules.json';
import type { TextRange } from '../../token';

/** A rule with only a `pattern` keeps the regular reading and hides the rules after it. */
interface ContextRule {
  /** A regular expression over `before<numeral>after`, in which `after` starts behind the counter. */
  pattern: string;
  /** The reading of the numeral and the counter together. */
  reading?: string;
  /** The entry of counters.json to read the counter as. */
  counter?: string;
  /** True if `reading` is an ordinary word rather than a quantity. */
  isLexiconWord?: boolean;
  /** True if the kanji is the stem of a verb rather than a counter (何着ていく). */
  isVerbStem?: boolean;
}

const CONTEXT_LENGTH = 6;
const RULES_BY_COUNTER = new Map<string, readonly ContextRule[]>(Object.entries(contextRules));
const compiledPatterns = new Map<string, RegExp>();

function compilePattern(pattern: string): RegExp {
  const compiled = compiledPatterns.get(pattern) ?? new RegExp(pattern);
  compiledPatterns.set(pattern, compiled);
  return compiled;
}

/** Returns the first rule of `counter` that matches the text around `numeral` and the counter after it. */
export function findContextRule(text: string, numeral: TextRange, counter: string): ContextRule | undefined {
  const rules = RULES_BY_COUNTER.get(counter);
  if (!rules) {
    return undefined;
  }
  const counterEnd = numeral.end + counter.length;
  const before = text.slice(Math.max(0, numeral.start - CONTEXT_LENGTH), numeral.start);
  const after = text.slice(counterEnd, counterEnd + CONTEXT_LENGTH);
  const context = `${before}<${text.slice(numeral.start, numeral.end)}>${after}`;
  return rules.find(rule => compilePattern(rule.pattern).test(context));
}
