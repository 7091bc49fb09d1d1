import type { Clipboard } from '../../src/services/clipboard';
import type { PhonePlatform } from '../../src/services/system';

interface SystemClipboard {
  getString(): Promise<string>;
  setString(text: string): void;
}

export function createClipboard(systemClipboard: SystemClipboard, platform: PhonePlatform): Clipboard {
  return {
    async readText() {
      const text = await systemClipboard.getString();
      // On Android the library stringifies the null text of a clip such as an image.
      return platform === 'android' && text === 'null' ? '' : text;
    },
    async writeText(text) {
      systemClipboard.setString(text);
    },
  };
}
