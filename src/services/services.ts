import type { Analyzer } from '../../engine/analyzer/types';
import type { Dictionary } from '../../engine/dictionary/types';
import type { Clipboard } from './clipboard';
import type { Photos } from './photos';
import type { Recognizer } from './recognizer';
import type { Speaker } from './speaker';
import type { KeyValueStorage } from './storage';
import type { System } from './system';
import type { Translator } from './translator';

/** The dependencies that an entry point injects into `App`. */
export interface Services {
  analyzer: Analyzer;
  clipboard: Clipboard;
  dictionary: Dictionary;
  photos: Photos;
  recognizer: Recognizer;
  speaker: Speaker;
  storage: KeyValueStorage;
  system: System;
  translator: Translator;
}
