import { useMemo, useState } from 'react';
import { applyPickedReadings } from '../../../engine/furigana/applyPickedReadings';
import type { Token } from '../../../engine/token';
import { useHistoryWrite } from '../../lib/useStoreWrites';
import type { Passage } from '../../store/types';

interface PickedReadings {
  /** The analyzed tokens with the learner's readings applied. */
  tokens: readonly Token[];
  picks: Passage['pickedReadings'];
  pickReading(token: Token, reading: string): void;
}

/** A pick applies on screen even if it cannot be saved. */
export function usePickedReadings(analyzedTokens: Token[], passage: Passage | undefined): PickedReadings {
  const writeHistory = useHistoryWrite();
  const [picks, setPicks] = useState(passage?.pickedReadings ?? []);
  const tokens = useMemo(() => applyPickedReadings(analyzedTokens, picks), [analyzedTokens, picks]);

  function pickReading({ start, end }: Token, reading: string): void {
    const otherPicks = picks.filter(pick => pick.end <= start || pick.start >= end);
    const nextPicks = [...otherPicks, { start, end, reading }].sort(
      (left, right) => left.start - right.start,
    );
    setPicks(nextPicks);
    if (passage) {
      writeHistory(store => store.setPickedReadings(passage.id, nextPicks));
    }
  }

  return { tokens, picks, pickReading };
}
