import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import about from '../../../generated/about.json';
import { DisclosureRow } from '../../components/FormRow';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SectionTitle } from '../../components/SectionTitle';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import type { PhonePlatform } from '../../services/system';
import { MAX_FONT_SCALE } from '../../theme/tokens';

const APP_ICON_SIZE = 72;

const NETWORK_STATEMENTS: Record<PhonePlatform, string> = {
  ios: 'The only use of the network is the language pack download, which iOS carries out when you ask for it.',
  android:
    'Photo text and translation use Google ML Kit, which works on this device. It contacts Google to download a language pack, and may check for updates. Soegana removes the part of ML Kit that uploads usage metrics.',
};

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { platform } = useServices().system;
  const notices = about.notices.filter(
    notice => notice.platform === undefined || notice.platform === platform,
  );
  return (
    <Screen>
      <TitleBar title="About" onBack={navigation.goBack} />
      <ScrollColumn>
        <View className="flex-row items-center gap-4 px-gutter pt-6">
          <View aria-hidden>
            <SvgXml xml={about.iconSvg} width={APP_ICON_SIZE} height={APP_ICON_SIZE} />
          </View>
          <View className="flex-1">
            <Typography role="heading" variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
              Soegana
            </Typography>
            <Typography color="muted">Version {about.version}</Typography>
          </View>
        </View>

        <SectionTitle title="Privacy" />
        <View className="mx-gutter mt-1 gap-2 rounded-card bg-sunken p-4">
          <View className="flex-row items-center gap-2">
            <Icon icon={ShieldCheck} color="accent" size={20} />
            <Typography variant="label" className="flex-1">
              What you read stays on this device
            </Typography>
          </View>
          <Typography variant="detail" color="muted">
            Soegana collects no data. It has no account, analytics or crash reports, and your history is left
            out of backups.
          </Typography>
          <Typography variant="detail" color="muted">
            {NETWORK_STATEMENTS[platform]}
          </Typography>
        </View>

        <SectionTitle title="Credits and licenses" />
        {notices.map(({ id, title, credit }) => (
          <DisclosureRow
            key={id}
            label={title}
            detail={credit}
            onPress={() => navigation.navigate('License', { licenseId: id })}
          />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
