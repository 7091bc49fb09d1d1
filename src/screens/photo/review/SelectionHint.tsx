import Crop from 'lucide-react-native/icons/crop';
import type { ReactElement } from 'react';
import type { TextBlock } from '../../../../engine/layout/types';
import { Column } from '../../../components/Column';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';

interface SelectionHintProps {
  blocks: readonly TextBlock[];
  onCrop(): void;
}

/** Explains how to read only a part of the photo. */
export function SelectionHint({ blocks, onCrop }: SelectionHintProps): ReactElement | null {
  const hasOutlines = blocks.every(block => block.outlines.length > 0);
  if (hasOutlines && blocks.length === 1) {
    return null;
  }
  return (
    <Column className="flex-row flex-wrap items-center gap-x-3 border-b border-hairline px-gutter py-2">
      <Typography variant="footnote" color="faint" className="min-w-36 flex-1">
        {hasOutlines
          ? 'Tap text on the photo to pick only that part.'
          : "This device can't outline this text. Tick lines below, or crop to one part."}
      </Typography>
      {!hasOutlines && <TextButton label="Crop photo" icon={Crop} onPress={onCrop} />}
    </Column>
  );
}
