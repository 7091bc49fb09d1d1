import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { StatusView } from '../../components/StatusView';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import { RADII } from '../../theme/tokens';
import { ButtonBar } from './ButtonBar';
import type { PhotoSource, PickerFailure } from './capture/captureStore';
import { CornerBrackets } from './CornerBrackets';
import { PROBLEM_MESSAGES } from './messages';

function Introduction(): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
      <Column className="grow gap-2 px-gutter pb-4 pt-2">
        <Typography role="heading" variant="headline">
          Read what's in front&nbsp;of&nbsp;you
        </Typography>
        <Typography variant="detail" color="muted">
          Horizontal or vertical text. The photo stays on this device.
        </Typography>
        <View className="mx-1.5 mt-5 min-h-20 grow items-center justify-center">
          <CornerBrackets radius={RADII.button} />
          <Icon icon={ScanText} color="control" size={64} />
        </View>
      </Column>
    </ScrollView>
  );
}

interface SourceChooserProps {
  failure: PickerFailure | null;
  onPick(source: PhotoSource): void;
}

export function SourceChooser({ failure, onPick }: SourceChooserProps): ReactElement {
  const { system } = useServices();
  const showToast = useShowToast();
  const isCameraBlocked = failure === 'cameraDenied' || failure === 'cameraUnavailable';

  function openSettings(): void {
    system.openAppSettings().catch(() => showToast({ message: "Couldn't open system settings" }));
  }

  return (
    <>
      {failure === null ? (
        <Introduction />
      ) : (
        <StatusView {...PROBLEM_MESSAGES[failure]}>
          {failure === 'cameraDenied' && (
            <Button label="Open settings" variant="secondary" onPress={openSettings} />
          )}
        </StatusView>
      )}
      <ButtonBar>
        <Button
          label="Library"
          icon={ImageIcon}
          variant={isCameraBlocked ? 'primary' : 'secondary'}
          className="grow"
          onPress={() => onPick('library')}
        />
        <Button
          label="Camera"
          icon={Camera}
          variant={isCameraBlocked ? 'secondary' : 'primary'}
          className="grow"
          onPress={() => onPick('camera')}
        />
      </ButtonBar>
    </>
  );
}
