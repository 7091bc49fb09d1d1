import type { TextScorer } from '../../engine/analyzer/types';
import { buildTextBlocks } from '../../engine/layout/buildTextBlocks';
import type { RecognizedPage } from '../../engine/layout/types';

/** Returns the blocks that start selected, one a line. */
export function getSelectedText(page: RecognizedPage, scoreText: TextScorer): string {
  return buildTextBlocks(page, scoreText)
    .filter(block => block.isSelectedByDefault)
    .map(block => block.text)
    .join('\n');
}
