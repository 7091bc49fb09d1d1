import { useState, type ReactElement } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { FormRow } from '../../components/FormRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useUpdateSettings } from '../../lib/useStoreWrites';
import { useSettings, useStore } from '../../store/hooks';
import { HISTORY_LIMITS, type HistoryLimit } from '../../store/types';
import { formatPassageCount } from '../history/passageCount';

const LIMIT_OPTIONS = HISTORY_LIMITS.map(limit => ({ value: limit, label: String(limit) }));

export function HistoryLimitRow(): ReactElement {
  const store = useStore();
  const { historyLimit } = useSettings();
  const updateSettings = useUpdateSettings();
  const [request, setRequest] = useState({ limit: historyLimit, prunableCount: 0 });
  const [isConfirming, setIsConfirming] = useState(false);

  function requestLimit(limit: HistoryLimit): void {
    const prunableCount = limit < historyLimit ? store.countPrunable(limit) : 0;
    if (prunableCount > 0) {
      setRequest({ limit, prunableCount });
      setIsConfirming(true);
    } else {
      updateSettings({ historyLimit: limit });
    }
  }

  function confirmLimit(): void {
    setIsConfirming(false);
    updateSettings({ historyLimit: request.limit });
  }

  return (
    <>
      <FormRow label="History limit">
        <SegmentedControl
          label="History limit"
          options={LIMIT_OPTIONS}
          value={historyLimit}
          onChange={requestLimit}
        />
      </FormRow>
      <ConfirmationSheet
        isOpen={isConfirming}
        title={`Delete ${formatPassageCount(request.prunableCount)}?`}
        message={`A limit of ${request.limit} deletes the oldest passages now. Favorites are kept. This can't be undone.`}
        confirmLabel="Delete"
        onConfirm={confirmLimit}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
