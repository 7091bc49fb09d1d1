export type PackStatus = 'notDownloaded' | 'downloading' | 'ready' | 'unsupported';

export interface Language {
  /** BCP 47 tag. */
  code: string;
  /** English display name. */
  name: string;
}

/** On-device translation from Japanese into the language `lang`. */
export interface Translator {
  /** Credit that the provider requires beside its results, or null. */
  readonly attribution: string | null;
  listLanguages(): Promise<Language[]>;
  status(lang: string): Promise<PackStatus>;
  /** Reports the system's connectivity state without making a request. */
  isOnline(): Promise<boolean>;
  /**
   * Requests the language pack. It may resolve while `status` is still `downloading`, or
   * `notDownloaded` if the user declined. Rejects with `offline` without a network.
   */
  download(lang: string): Promise<void>;
  /** Returns one translation per sentence, in order. */
  translate(sentences: string[], lang: string): Promise<string[]>;
}
