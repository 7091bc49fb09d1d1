import { useEffect, useState } from 'react';
import type { Token } from '../../../../engine/token';
import type { Services } from '../../../services/services';
import { useServices } from '../../../services/ServicesContext';
import type { AnalyzedBlock } from '../capture/recognizePhoto';

export interface BlockAnnotation {
  tokens: readonly Token[];
  /** Null while loading, and for a block that is too long to summarize. */
  meaning: string | null;
}

/** The list remounts after editing and cropping; this spares it the lookups of unedited blocks. */
const meaningCache = new WeakMap<readonly Token[], string | null>();

function annotateTokens(tokens: readonly Token[]): BlockAnnotation {
  return { tokens, meaning: meaningCache.get(tokens) ?? null };
}

async function loadMeaning(dictionary: Services['dictionary'], tokens: readonly Token[]): Promise<void> {
  meaningCache.set(tokens, await dictionary.summarizeBlock(tokens));
}

/** Returns the tokens and meaning of each block's current text. Meanings never delay the tokens. */
export function useBlockAnnotations(
  blocks: readonly AnalyzedBlock[],
  edits: ReadonlyMap<number, string>,
): BlockAnnotation[] {
  const { analyzer, dictionary } = useServices();
  const [annotations, setAnnotations] = useState(() =>
    blocks.map((block, index) => annotateTokens(edits.has(index) ? [] : block.tokens)),
  );

  useEffect(() => {
    async function loadAnnotations(): Promise<void> {
      const tokenLists = blocks.map(block => block.tokens);
      for (const [index, text] of edits) {
        tokenLists[index] = await analyzer.analyze(text);
      }
      if (edits.size > 0) {
        setAnnotations(tokenLists.map(annotateTokens));
      }
      const uncachedLists = tokenLists.filter(tokens => !meaningCache.has(tokens));
      if (uncachedLists.length > 0) {
        await Promise.all(uncachedLists.map(tokens => loadMeaning(dictionary, tokens)));
        setAnnotations(tokenLists.map(annotateTokens));
      }
    }

    // The list is usable without them; the Reading screen and the Word sheet report these failures.
    loadAnnotations().catch(() => {});
  }, [analyzer, dictionary, blocks, edits]);

  return annotations;
}
