import type { PhonePlatform } from '../../src/services/system';

export interface Notice {
  id: string;
  title: string;
  credit: string;
  license: string;
  /** Set when only one platform's app contains the work. */
  platform?: PhonePlatform;
  /** License files, relative to the project root. */
  paths: string[];
}

/** This notice's text comes from the license files of the shipped npm packages. */
export const PACKAGES_NOTICE_ID = 'packages';

/** The source of the About screen's credits and of THIRD_PARTY_NOTICES.md. */
export const NOTICES: Notice[] = [
  {
    id: 'ipadic',
    title: 'IPADIC',
    credit: 'Words and readings, by the Nara Institute of Science and Technology',
    license: 'IPADIC license',
    paths: ['assets/licenses/IPADIC.txt'],
  },
  {
    id: 'edrdg',
    title: 'EDICT, KANJIDIC and ENAMDICT',
    credit:
      'Meanings, kanji and names. These files are the property of the Electronic Dictionary Research and Development Group, and are used under its license',
    license: 'EDRDG license (CC BY-SA)',
    paths: ['data/edrdg/LICENSE.txt'],
  },
  {
    id: 'corpora',
    title: 'Training corpora',
    credit: 'JSUT, Wikipedia Annotated Corpus, ROHAN, ITA and the Tanaka Corpus',
    license: 'CC BY-SA 4.0, CC BY 2.0 FR and public domain',
    paths: ['assets/licenses/Corpora.txt'],
  },
  {
    id: 'font',
    title: 'Pretendard JP',
    credit: 'The typeface, by Kil Hyung-jin',
    license: 'SIL Open Font License 1.1',
    paths: ['assets/licenses/PretendardJP-OFL.txt'],
  },
  {
    id: 'mlKit',
    title: 'Google ML Kit',
    credit: 'Text recognition, and translation powered by Google Translate',
    license: 'ML Kit Terms of Service',
    platform: 'android',
    paths: ['assets/licenses/MLKit.txt'],
  },
  {
    id: PACKAGES_NOTICE_ID,
    title: 'Open-source libraries',
    credit: 'React Native, React Navigation, Lucide icons and others',
    license: 'MIT and similar licenses',
    paths: [],
  },
  {
    id: 'nativeLibraries',
    title: 'Native libraries',
    credit: 'Hermes, MMKV, SQLite and others',
    license: 'MIT, BSD 3-Clause and Apache 2.0',
    paths: [
      'assets/licenses/NativeLibraries.txt',
      'assets/licenses/MIT.txt',
      'assets/licenses/BSD-3-Clause.txt',
      'assets/licenses/Apache-2.0.txt',
    ],
  },
];
