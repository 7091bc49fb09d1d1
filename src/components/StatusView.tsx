import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useAnnouncement } from '../lib/useAnnouncement';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  /** Names the next step. */
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty or failed state that fills the available space. */
export function StatusView({ icon, title, message, children }: StatusViewProps): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center px-8 py-10"
      keyboardShouldPersistTaps="handled"
    >
      <View className="mb-4 h-16 w-16 items-center justify-center rounded-full bg-sunken">
        <Icon icon={icon} color="muted" size={28} />
      </View>
      <View className="w-full max-w-80 gap-1.5">
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
        <Typography color="muted" className="text-center">
          {message}
        </Typography>
      </View>
      <View className="mt-6 flex-row flex-wrap justify-center gap-3">{children}</View>
    </ScrollView>
  );
}
