import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import about from '../../../generated/about.json';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import type { ScreenProps } from '../../navigation/types';
import { SIZES } from '../../theme/tokens';

type Notice = (typeof about.notices)[number];

function NoticeHeader({ notice }: { notice: Notice }): ReactElement {
  return (
    <Column className="mb-1 items-start gap-2 border-b border-hairline px-gutter pb-5 pt-6">
      <Typography role="heading" variant="title">
        {notice.title}
      </Typography>
      <Typography color="muted">{notice.credit}</Typography>
      <Badge label={notice.license} isAccented />
    </Column>
  );
}

function renderParagraph({ item }: { item: Notice['paragraphs'][number] }): ReactElement {
  return (
    <Column className="px-gutter pt-3">
      {item.isHeading ? (
        <Typography role="heading" variant="detailLabel" className="pt-3">
          {item.text}
        </Typography>
      ) : (
        <Typography selectable variant="detail" color="muted">
          {item.text}
        </Typography>
      )}
    </Column>
  );
}

export function LicenseScreen({ navigation, route }: ScreenProps<'License'>): ReactElement {
  const notice = about.notices.find(({ id }) => id === route.params.licenseId);
  if (!notice) {
    throw new Error(`Unknown licenseId ${route.params.licenseId}`);
  }
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TitleBar title="License" onBack={navigation.goBack} />
      <FlatList
        data={notice.paragraphs}
        renderItem={renderParagraph}
        ListHeaderComponent={<NoticeHeader notice={notice} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SIZES.gutter }}
      />
    </Screen>
  );
}
