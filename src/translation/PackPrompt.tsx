import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { InlineMessage } from '../components/InlineMessage';
import { ProgressLabel } from '../components/ProgressLabel';
import { Typography } from '../components/Typography';
import { useTranslationPack } from './TranslationPackProvider';
import { UnsupportedMessage } from './UnsupportedMessage';

/** The translation panel's content while the language pack is not ready. */
export function PackPrompt(): ReactElement {
  const { status, errorMessage, languageName, downloadPack, refreshStatus } = useTranslationPack();

  useEffect(() => {
    refreshStatus();
  }, [refreshStatus]);

  switch (status) {
    case 'unsupported':
      return <UnsupportedMessage />;
    case 'downloading':
      return (
        <ProgressLabel label="Downloading the language pack. The translation appears when it is done." />
      );
    case 'notDownloaded':
      return (
        <View className="gap-3 rounded-card bg-sunken p-4">
          <View className="gap-1">
            <Typography variant="label">Get Japanese to {languageName}</Typography>
            <Typography variant="detail" color="muted">
              Download it once and translation works offline. Your text stays on this device.
            </Typography>
          </View>
          {errorMessage !== undefined && <InlineMessage message={errorMessage} isError />}
          <Button label="Download" icon={Download} onPress={downloadPack} />
        </View>
      );
    default:
      return <ProgressLabel label="Checking the language pack…" />;
  }
}
