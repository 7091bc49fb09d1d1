import Languages from 'lucide-react-native/icons/languages';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useUpdateSettings } from '../lib/useStoreWrites';
import { useSettings } from '../store/hooks';
import { useTranslationPack } from './TranslationPackProvider';

/** Offers the language pack on Home, so that it is downloaded before the user is offline. */
export function PackOffer(): ReactElement | null {
  const { isPackOfferDismissed } = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, errorMessage, languageName, downloadPack } = useTranslationPack();
  const isDownloading = status === 'downloading';
  if (isPackOfferDismissed || !(status === 'notDownloaded' || isDownloading)) {
    return null;
  }
  return (
    <View className="mt-3 flex-row items-center border-b border-hairline pl-gutter pr-2.5">
      <Touchable
        className="min-h-row flex-1 flex-row items-center gap-3 py-3"
        feedback="dim"
        aria-busy={isDownloading}
        onPress={isDownloading ? undefined : downloadPack}
      >
        <Icon icon={Languages} color="accent" />
        <View className="flex-1">
          <Typography variant="detailLabel">
            {isDownloading ? `Downloading the ${languageName} pack…` : `Download the ${languageName} pack`}
          </Typography>
          <Typography variant="footnote" color="faint">
            {errorMessage ?? 'Then translation works with no signal.'}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss"
        color="faint"
        onPress={() => updateSettings({ isPackOfferDismissed: true })}
      />
    </View>
  );
}
