import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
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
  return (
    <>
      <View className="flex-1" onLayout={handleLayout} testID="crop-editor">
        {size !== null && <CropFrame image={crop.fullImage} region={region} view={size} />}
      </View>
      <Typography variant="detail" color="muted" className="px-gutter text-center">
        Drag the corners around the text you want.
      </Typography>
      <ButtonBar>
        <Button label="Reset" variant="secondary" onPress={() => region.set(getFullRegion(crop.fullImage))} />
        <Button label="Apply" className="grow" onPress={() => onApply(region.get())} />
      </ButtonBar>
    </>
  );
}
