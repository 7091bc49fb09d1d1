import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Typography } from '../../../components/Typography';
import type { ImageRegion } from '../../../services/photos';
import { ButtonBar } from '../ButtonBar';
import type { Crop } from '../capture/recognizePhoto';
import { getFullRegion } from '../geometry/cropRegion';
import { useLayoutSize } from '../useLayoutSize';
import { CropFrame } from './CropFrame';

interface CropEditorProps {
  crop: Crop;
  onApply(region: ImageRegion): void;
}

export function CropEditor({ crop, onApply }: CropEditorProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const region = useSharedValue(crop.region);
  const frame = useSafeAreaFrame();
  const isLandscape = frame.width > frame.height;
  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
      <View className="flex-1" onLayout={handleLayout} testID="crop-editor">
        {size !== null && <CropFrame image={crop.fullImage} region={region} view={size} />}
      </View>
      <View className={isLandscape ? 'w-1/3 justify-end' : ''}>
        <Typography variant="detail" color="muted" className="px-gutter text-center">
          Drag the corners around the text you want.
        </Typography>
        <ButtonBar>
          <Button
            label="Reset"
            variant="secondary"
            onPress={() => region.set(getFullRegion(crop.fullImage))}
          />
          <Button label="Apply" className="grow" onPress={() => onApply(region.get())} />
        </ButtonBar>
      </View>
    </View>
  );
}
