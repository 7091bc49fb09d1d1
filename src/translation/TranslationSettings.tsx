import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../components/Button';
import { FormRow } from '../components/FormRow';
import { Icon } from '../components/Icon';
import { InlineMessage } from '../components/InlineMessage';
import { SectionTitle } from '../components/SectionTitle';
import { SelectRow } from '../components/SelectRow';
import { useUpdateSettings } from '../lib/useStoreWrites';
import type { PackStatus } from '../services/translator';
import { useSettings } from '../store/hooks';
import { useTheme } from '../theme/ThemeProvider';
import { useTranslationPack } from './TranslationPackProvider';
import { UnsupportedMessage } from './UnsupportedMessage';

const STATUS_LABELS: Record<PackStatus, string> = {
  notDownloaded: 'Not downloaded',
  downloading: 'Downloading…',
  ready: 'Ready to use offline',
  unsupported: 'Not available',
};

export function TranslationSettings(): ReactElement {
  const { colors } = useTheme();
  const { targetLang } = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, errorMessage, languages, downloadPack } = useTranslationPack();
  return (
    <>
      <SectionTitle title="Translation" />
      {languages.length > 0 && (
        <SelectRow
          label="Language"
          description="Each language has its own pack to download."
          options={languages.map(language => ({ value: language.code, label: language.name }))}
          value={targetLang}
          onChange={code => updateSettings({ targetLang: code })}
        />
      )}
      <FormRow label="Language pack" detail={status ? STATUS_LABELS[status] : 'Checking…'}>
        {status === 'notDownloaded' && <Button label="Download" variant="secondary" onPress={downloadPack} />}
        {status === 'downloading' && <ActivityIndicator aria-hidden color={colors.accent} />}
        {status === 'ready' && <Icon icon={Check} color="accent" />}
      </FormRow>
      {errorMessage !== undefined && (
        <InlineMessage message={errorMessage} isError className="px-gutter pt-3" />
      )}
      {status === 'unsupported' && <UnsupportedMessage className="px-gutter pt-3" />}
    </>
  );
}
