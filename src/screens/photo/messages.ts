import type { LucideIcon } from 'lucide-react-native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PickerFailure, RecognitionFailure } from './capture/captureStore';

export type Problem = PickerFailure | RecognitionFailure | 'noText' | 'noHorizontalText';

export const PROBLEM_MESSAGES: Record<Problem, { icon: LucideIcon; title: string; message: string }> = {
  cameraDenied: {
    icon: CameraOff,
    title: 'Camera permission is off',
    message: 'Allow camera access for Soegana in system settings, or choose a photo from your library.',
  },
  cameraUnavailable: {
    icon: CameraOff,
    title: 'No camera available',
    message: 'Choose a photo from your library instead.',
  },
  cameraFailed: {
    icon: CameraOff,
    title: "Couldn't open the camera",
    message: 'Try again, or choose a photo from your library.',
  },
  libraryFailed: {
    icon: ImageOff,
    title: "Couldn't get the photo",
    message: 'Try again, or choose another one. A photo kept in the cloud needs a connection.',
  },
  unreadableImage: {
    icon: ImageOff,
    title: "Couldn't open this photo",
    message: "The file is damaged or isn't a picture. Try another photo.",
  },
  recognizerFailed: {
    icon: CircleAlert,
    title: "Couldn't read the text",
    message: 'Text recognition stopped before it finished. Try again, or retake the photo.',
  },
  noText: {
    icon: SearchX,
    title: 'No Japanese text found',
    message: 'Move closer, hold steady and avoid glare. If the text is sideways, rotate the photo.',
  },
  noHorizontalText: {
    icon: SearchX,
    title: 'No Japanese text found',
    message: 'Vertical text needs iOS 17 or newer. For horizontal text, move closer and hold steady.',
  },
};

export const DISCARD_MESSAGES = {
  crop: 'Cropping reads the photo again, which replaces the text you edited.',
  rotate: 'Rotating reads the photo again, which replaces the text you edited.',
  retake: 'A new photo replaces the text you edited.',
  leave: 'Going back closes this photo and discards the text you edited.',
};

export type DiscardReason = keyof typeof DISCARD_MESSAGES;
