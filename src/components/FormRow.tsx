import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface RowLabelProps {
  label: string;
  detail?: string;
}

function RowLabel({ label, detail }: RowLabelProps): ReactElement {
  return (
    <View className="max-w-full py-1">
      <Typography variant="label">{label}</Typography>
      {detail !== undefined && (
        <Typography variant="detail" color="faint">
          {detail}
        </Typography>
      )}
    </View>
  );
}

/** A label and a trailing control, which wraps below the label when both do not fit. */
export function FormRow({ label, detail, children }: RowLabelProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-row flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 border-b border-hairline px-gutter py-1.5">
      <RowLabel label={label} detail={detail} />
      {children}
    </View>
  );
}

interface DisclosureRowProps extends RowLabelProps {
  value?: string;
  onPress(): void;
}

/** A `FormRow` that opens a screen or a sheet. */
export function DisclosureRow({ label, detail, value, onPress }: DisclosureRowProps): ReactElement {
  return (
    <Touchable feedback="dim" onPress={() => onPress()}>
      <View className="min-h-row flex-row items-center gap-1 border-b border-hairline py-1.5 pl-gutter pr-4">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <RowLabel label={label} detail={detail} />
          {value !== undefined && <Typography color="muted">{value}</Typography>}
        </View>
        <Icon icon={ChevronRight} color="faint" size={18} />
      </View>
    </Touchable>
  );
}
