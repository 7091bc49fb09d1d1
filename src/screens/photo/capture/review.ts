import type { RecognizedPhoto } from './recognizePhoto';

export type ReviewMode = 'selecting' | 'editing' | 'cropping';

/** A recognized photo with the user's selection and corrections. */
export interface Review {
  photo: RecognizedPhoto;
  mode: ReviewMode;
  selectedIndexes: ReadonlySet<number>;
  /** True while the next tap on the photo replaces the selection instead of toggling a block. */
  isNextTapExclusive: boolean;
  /** Text by block index, for the blocks that differ from what was recognized. */
  edits: ReadonlyMap<number, string>;
  /** The block whose field was focused last. Null outside the editing mode. */
  focusedIndex: number | null;
}

export type ReviewAction =
  | { type: 'tapBlock' | 'toggleBlock' | 'focusBlock'; blockIndex: number }
  | { type: 'editBlock'; blockIndex: number; text: string }
  | { type: 'setMode'; mode: ReviewMode }
  | { type: 'selectAll' | 'deselectAll' | 'readSelection' };

export function createReview(photo: RecognizedPhoto): Review {
  const defaultIndexes = photo.blocks.flatMap((block, index) => (block.isSelectedByDefault ? index : []));
  return {
    photo,
    mode: 'selecting',
    selectedIndexes: new Set(defaultIndexes),
    isNextTapExclusive: true,
    edits: new Map(),
    focusedIndex: null,
  };
}

function toggleIndex(indexes: ReadonlySet<number>, index: number): Set<number> {
  const toggled = new Set(indexes);
  if (!toggled.delete(index)) {
    toggled.add(index);
  }
  return toggled;
}

function applyTap(review: Review, blockIndex: number): Review {
  // A stray tap while comparing the photo with a field must not remove that field.
  if (review.mode !== 'selecting') {
    return review;
  }
  const selectedIndexes = review.isNextTapExclusive
    ? new Set([blockIndex])
    : toggleIndex(review.selectedIndexes, blockIndex);
  return { ...review, selectedIndexes, isNextTapExclusive: false };
}

function selectAllBlocks(review: Review): Review {
  return { ...review, selectedIndexes: new Set(review.photo.blocks.keys()), isNextTapExclusive: true };
}

function setMode(review: Review, mode: ReviewMode): Review {
  const hasNothingToEdit = mode === 'editing' && review.selectedIndexes.size === 0;
  return { ...(hasNothingToEdit ? selectAllBlocks(review) : review), mode, focusedIndex: null };
}

function applyEdit(review: Review, blockIndex: number, text: string): Review {
  const edits = new Map(review.edits);
  if (text === review.photo.blocks[blockIndex].text) {
    edits.delete(blockIndex);
  } else {
    edits.set(blockIndex, text);
  }
  return { ...review, edits };
}

export function reduceReview(review: Review, action: ReviewAction): Review {
  switch (action.type) {
    case 'tapBlock':
      return applyTap(review, action.blockIndex);
    case 'toggleBlock':
      return { ...review, selectedIndexes: toggleIndex(review.selectedIndexes, action.blockIndex) };
    case 'selectAll':
      return selectAllBlocks(review);
    case 'deselectAll':
      return { ...review, selectedIndexes: new Set(), isNextTapExclusive: false };
    case 'editBlock':
      return applyEdit(review, action.blockIndex, action.text);
    case 'focusBlock':
      return { ...review, focusedIndex: action.blockIndex };
    case 'setMode':
      return setMode(review, action.mode);
    case 'readSelection':
      // After "Back to photo", one tap picks the next block.
      return { ...setMode(review, 'selecting'), isNextTapExclusive: true };
  }
}

export function getBlockText({ photo, edits }: Review, blockIndex: number): string {
  return edits.get(blockIndex) ?? photo.blocks[blockIndex].text;
}

/** Returns the selected block indexes in reading order. */
export function listSelectedIndexes({ selectedIndexes }: Review): number[] {
  return [...selectedIndexes].sort((first, second) => first - second);
}

export function hasUnselectedEdits({ edits, selectedIndexes }: Review): boolean {
  return [...edits.keys()].some(blockIndex => !selectedIndexes.has(blockIndex));
}

export function getSelectedText(review: Review): string {
  return listSelectedIndexes(review)
    .map(blockIndex => getBlockText(review, blockIndex).trim())
    .filter(text => text !== '')
    .join('\n');
}

/** Returns a summary such as "4 of 5 blocks · vertical". Mixed or unknown directions are omitted. */
export function describeSelection({ photo, selectedIndexes }: Review): string {
  const { blocks } = photo;
  const count = `${selectedIndexes.size} of ${blocks.length} ${blocks.length === 1 ? 'block' : 'blocks'}`;
  const locatedBlocks = blocks.filter(
    (block, index) => selectedIndexes.has(index) && block.outlines.length > 0,
  );
  const directions = [...new Set(locatedBlocks.map(block => block.direction))];
  return directions.length === 1 ? `${count} · ${directions[0]}` : count;
}
