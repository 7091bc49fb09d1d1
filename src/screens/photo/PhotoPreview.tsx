import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

interface PhotoPreviewProps {
  uri: string;
  /** Stops Android from downsampling the photo to its layout size. Only for a size-capped image. */
  isFullResolution?: boolean;
}

/** The whole photo, fitted into its parent. */
export function PhotoPreview({ uri, isFullResolution = false }: PhotoPreviewProps): ReactElement {
  return (
    <Image
      accessible
      aria-label="Your photo"
      accessibilityIgnoresInvertColors
      fadeDuration={0}
      resizeMethod={isFullResolution ? 'none' : 'resize'}
      resizeMode="contain"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}
