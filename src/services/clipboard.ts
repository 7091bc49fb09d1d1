export interface Clipboard {
  /** Resolves with an empty string when the clipboard holds no text. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
