import type { PathFinder } from '../analyzer/lattice';
import { type MappedText, replaceMatches } from '../text/mappedText';

const STRETCH_PATTERN = /[あ-ん一-鿿][ー〜ぁぃぅぇぉ]+/g;
const WORD_WINDOW = 6;
/** What a respelling must save, since any shorter text is somewhat cheaper. */
const RESPELLING_COST = 2000;

/** Returns the kana that a stretch after `character` stands for (嬉しー, 行こー), or ''. */
function getLengtheningKana(character: string): string {
  if ('しじきぎちにびみり'.includes(character)) {
    return 'い';
  }
  return 'おこごそぞとどのほぼもよょろ'.includes(character) ? 'う' : '';
}

/** Respells stretched speech (長ーい, 食べまーす, 嬉しー) where that makes it dictionary words. */
export function restoreStretchedWords(mapped: MappedText, findBestPath: PathFinder): MappedText {
  const { text } = mapped;
  return replaceMatches(mapped, STRETCH_PATTERN, (stretch, offset) => {
    const [character] = stretch;
    const before = text.slice(Math.max(0, offset - WORD_WINDOW), offset);
    const after = text.slice(offset + stretch.length, offset + stretch.length + WORD_WINDOW);
    // After a kanji and before anything but okurigana, a wave dash is a range (月〜金).
    if (character >= '一' && stretch[1] === '〜' && !/^[ぁ-ん]/.test(after)) {
      return stretch;
    }
    const spellings = [stretch, stretch.slice(0, 2), character, character + getLengtheningKana(character)];
    const costs = spellings.map((spelling, index) =>
      spellings.indexOf(spelling) < index
        ? Infinity
        : findBestPath(before + spelling + after).pathCost + (index > 0 ? RESPELLING_COST : 0),
    );
    return spellings[costs.indexOf(Math.min(...costs))];
  });
}
