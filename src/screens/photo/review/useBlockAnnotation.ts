import { useEffect, useState } from 'react';
import type { Token } from '../../../../engine/token';
import { useServices } from '../../../services/ServicesContext';
import type { AnalyzedBlock } from '../capture/recognizePhoto';

interface BlockAnnotation {
  text: string;
  /** Null until edited text has been analyzed. */
  tokens: readonly Token[] | null;
  /** Null while loading, and for a block that is too long to summarize. */
  meaning: string | null;
}

/** Lets a row that scrolls back into view mount at its final height, without another lookup. */
const annotationCache = new WeakMap<AnalyzedBlock, BlockAnnotation>();

/** Returns the furigana tokens and the meaning for `text`, the current text of `block`. */
export function useBlockAnnotation(block: AnalyzedBlock, text: string): BlockAnnotation {
  const { analyzer, dictionary } = useServices();
  const [annotation, setAnnotation] = useState(annotationCache.get(block));
  const recognizedTokens = text === block.text ? block.tokens : null;

  useEffect(() => {
    async function loadAnnotation(): Promise<void> {
      let tokens = recognizedTokens;
      if (tokens === null) {
        tokens = await analyzer.analyze(text);
        setAnnotation({ text, tokens, meaning: null });
      }
      const loaded = { text, tokens, meaning: await dictionary.summarizeBlock(tokens) };
      annotationCache.set(block, loaded);
      setAnnotation(loaded);
    }

    if (annotationCache.get(block)?.text !== text) {
      // The row is usable without them; the Reading screen and the Word sheet report these failures.
      loadAnnotation().catch(() => {});
    }
  }, [analyzer, dictionary, block, text, recognizedTokens]);

  return annotation?.text === text ? annotation : { text, tokens: recognizedTokens, meaning: null };
}
