import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PassageSource } from '../store/types';

export type RouteParams = {
  Home: undefined;
  Reading: { text: string; source: PassageSource; wasTruncated?: boolean };
  Photo: undefined;
  History: undefined;
  Settings: undefined;
  ExtensionGuide: undefined;
  About: undefined;
  License: { licenseId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

/** The type argument for `useNavigation`. */
export type Navigation = NativeStackNavigationProp<RouteParams>;
