import contextRules from '../../../data/numbers/contextRules.json';
import { findContextRule } from '../../../engine/readings/numbers/contextRules';

const cases = Object.entries(contextRules).flatMap(([counter, rules]) =>
  rules.map(rule => ({ counter, rule })),
);

test.each(cases)('the rule for $rule.example is the first to match it', ({ counter, rule }) => {
  const match = new RegExp(`[\\d一二三四五六七八九十何]+(?=${counter})`).exec(rule.example)!;
  const numeral = { start: match.index, end: match.index + match[0].length };

  expect(findContextRule(rule.example, numeral, counter)).toBe(rule);
});
