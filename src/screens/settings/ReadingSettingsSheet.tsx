import type { ReactElement } from 'react';
import { Sheet } from '../../components/Sheet';
import type { SheetProps } from '../../components/SheetPanel';
import { Typography } from '../../components/Typography';
import { ReadingSettingsRows } from './ReadingSettingsRows';

const TITLE = 'Reading settings';

export function ReadingSettingsSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  return (
    <Sheet isOpen={isOpen} label={TITLE} onClose={onClose}>
      <Typography role="heading" variant="title" className="px-gutter py-1">
        {TITLE}
      </Typography>
      <ReadingSettingsRows />
    </Sheet>
  );
}
