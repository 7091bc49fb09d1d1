import type { Token } from '../token';
import type { SqlQuery } from './types';
import { describeWord } from './describeWord';
import { splitQuantity } from './quantity';

export async function summarizeBlock(sql: SqlQuery, tokens: readonly Token[]): Promise<string | null> {
  if (tokens.length > 8 || tokens.some(token => /[。！？]/.test(token.surface))) {
    return null;
  }
  const meanings: string[] = [];
  for (const [index, token] of tokens.entries()) {
    const { quantity, unit } = splitQuantity(token.normalizedSurface);
    if (quantity !== null && unit === '円') {
      meanings.push(`¥${quantity.toLocaleString('en-US')}`);
    } else if (token.pos !== 'whitespace' && token.pos !== 'symbol') {
      const { match, parts } = await describeWord(sql, tokens, index);
      meanings.push(
        ...(match ? [match] : parts).map(({ entry }) => entry.senses[0].glosses[0].replace(/ ?\(.*\)/, '')),
      );
    }
  }
  return meanings.join(' · ') || null;
}
