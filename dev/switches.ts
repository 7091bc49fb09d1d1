import type { PhonePlatform } from '../src/services/system';
import type { PackStatus } from '../src/services/translator';

/** Conditions that the preview simulates. Services read them on every call. */
export interface Switches {
  platform: PhonePlatform;
  isOffline: boolean;
  packStatus: PackStatus;
  shouldFailTranslation: boolean;
  shouldFailStorage: boolean;
  camera: 'allowed' | 'denied' | 'missing';
  /** The URL of the sample that Camera and Library return, or empty for the file picker. */
  samplePhotoUrl: string;
  recognizer: 'normal' | 'noBoxes' | 'noVerticalText' | 'failing';
  voice: 'browser' | 'silent' | 'none';
}

export const SWITCH_KEY_PREFIX = 'switch/';

const DEFAULT_SWITCHES: Switches = {
  platform: 'ios',
  isOffline: false,
  packStatus: 'notDownloaded',
  shouldFailTranslation: false,
  shouldFailStorage: false,
  camera: 'allowed',
  samplePhotoUrl: '',
  recognizer: 'normal',
  voice: 'browser',
};

const listeners = new Set<() => void>();

export function getSwitch<Name extends keyof Switches>(name: Name): Switches[Name] {
  const storedValue = sessionStorage.getItem(SWITCH_KEY_PREFIX + name);
  return storedValue === null ? DEFAULT_SWITCHES[name] : JSON.parse(storedValue);
}

export function setSwitch<Name extends keyof Switches>(name: Name, value: Switches[Name]): void {
  sessionStorage.setItem(SWITCH_KEY_PREFIX + name, JSON.stringify(value));
  listeners.forEach(listener => listener());
}

export function subscribeToSwitches(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
