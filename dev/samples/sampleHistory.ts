import { subMinutes } from 'date-fns/subMinutes';
import type { KeyValueStorage } from '../../src/services/storage';
import { Store } from '../../src/store/store';
import type { PassageSource } from '../../src/store/types';

interface SamplePassage {
  text: string;
  source: PassageSource;
  ageInMinutes: number;
  isFavorite?: boolean;
}

const MINUTES_PER_DAY = 24 * 60;

/** Oldest first. */
const SAMPLE_PASSAGES: SamplePassage[] = [
  { text: '石の上にも三年。', source: 'typed', ageInMinutes: 400 * MINUTES_PER_DAY + 312, isFavorite: true },
  {
    text: '台風の影響で、午後から運転を見合わせます。再開は20日の始発を予定しています。お急ぎの方は、係員までお申し出ください。振替輸送は地下鉄と路線バスで行っています。',
    source: 'paste',
    ageInMinutes: 4 * MINUTES_PER_DAY + 95,
  },
  { text: '明日は何時に集合する？', source: 'typed', ageInMinutes: MINUTES_PER_DAY + 205 },
  {
    text: '焼き鳥 三百円\n冷奴 四百円\n刺身定食 千円\n生ビール 五百円',
    source: 'photo',
    ageInMinutes: MINUTES_PER_DAY + 18,
    isFavorite: true,
  },
  { text: 'この先、工事中のため通行できません。', source: 'photo', ageInMinutes: 148 },
  {
    text: '昨日、友達と2人で市場へ行った。人気の店のカレーは辛かったけれど、また食べたい。',
    source: 'paste',
    ageInMinutes: 12,
  },
];

/** A running app does not see the new passages until it is mounted again. */
export function addSampleHistory(storage: KeyValueStorage): void {
  const store = new Store(storage, 'sample');
  for (const { text, source, ageInMinutes, isFavorite = false } of SAMPLE_PASSAGES) {
    const passage = store.recordPassage(text, source, subMinutes(new Date(), ageInMinutes));
    store.setFavorite(passage.id, isFavorite);
  }
}
