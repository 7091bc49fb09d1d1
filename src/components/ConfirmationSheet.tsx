import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} label={title} onClose={onCancel}>
      <View className="gap-2 px-gutter pt-1">
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography color="muted">{message}</Typography>
        <View className="mt-4 flex-row flex-wrap gap-3">
          <Button label={cancelLabel} variant="secondary" className="grow" onPress={onCancel} />
          <Button label={confirmLabel} variant="danger" className="grow" onPress={onConfirm} />
        </View>
      </View>
    </Sheet>
  );
}
