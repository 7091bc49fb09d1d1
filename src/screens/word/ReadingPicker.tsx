import type { ReactElement } from 'react';
import type { Token } from '../../../engine/token';
import { SegmentedControl } from '../../components/SegmentedControl';
import { WordProperty } from './WordSection';

export function ReadingPicker({
  token,
  onPick,
}: {
  token: Token;
  onPick(reading: string): void;
}): ReactElement {
  // Sorted, so that the options keep their positions when one is picked.
  const options = [token.reading, ...token.alternativeReadings]
    .sort()
    .map(reading => ({ value: reading, label: reading }));
  return (
    <WordProperty label="Reading">
      <SegmentedControl label="Reading" options={options} value={token.reading} onChange={onPick} />
    </WordProperty>
  );
}
