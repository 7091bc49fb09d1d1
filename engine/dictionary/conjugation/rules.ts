import type { Stem, WordClass } from './wordClasses';

type SuffixesByStem = Partial<Record<Stem, string>>;

/**
 * `suffixes` maps each stem to the dictionary form of what follows it, with variants separated by
 * `|`. `result` is the conjugation class of the extended word.
 */
type ConjugationRule = readonly [
  label: string,
  pattern: string,
  explanation: string,
  suffixes: SuffixesByStem,
  result: WordClass,
];

const MUST_ENDINGS = ['ならない', 'いけない'];
const POLITE_MUST_ENDINGS = ['なりません', 'いけません'];
const MUST_CONDITIONS = ['なければ', 'なくては', 'なきゃ', 'なくちゃ', 'ないと', 'ねば'];

function combineSuffixes(heads: string[], tails: string[]): string {
  return heads.flatMap(head => tails.map(tail => head + tail)).join('|');
}

function defineProhibition(endings: string[]): SuffixesByStem {
  return {
    beforeT: combineSuffixes(['ては', 'ちゃ'], endings),
    beforeD: combineSuffixes(['では', 'じゃ'], endings),
  };
}

/** The analysis with the fewest steps wins; among equally short ones, the earlier rule does. */
// prettier-ignore
export const CONJUGATION_RULES: readonly ConjugationRule[] = [
  ['polite', '〜ます', 'used with strangers and at work', { continuative: 'ます' }, 'masu'],
  ['polite', '〜です', 'used with strangers and at work', { plain: 'です|っす', nominal: 'です|っす' }, 'desu'],
  ['negative', '〜ない', 'not', { negative: 'ない', adverbial: 'ない|はない' }, 'nai'],
  ['negative', '〜ません', 'not', { politeNegative: 'ん' }, 'masen'],
  ['negative', '〜ではない', 'is not', { nominal: 'ではない|じゃない|でない' }, 'adjective'],
  ['polite negative', '〜ありません', 'is not', { adverbial: 'ありません|はありません', nominal: 'ではありません|じゃありません' }, 'masen'],
  ['negative', '〜ねえ', 'not; rough speech for 〜ない', { negative: 'ねえ|ねぇ|ねー', adverbial: 'ねえ|ねぇ|ねー' }, 'plainForm'],
  ['negative', '〜ん', 'not; spoken for 〜ない', { classicalNegative: 'ん' }, 'plainForm'],
  ['negative', '〜ぬ', 'not; literary', { classicalNegative: 'ぬ|ざる' }, 'plainForm'],
  ['negative', '〜へん', 'not; Kansai dialect', { negative: 'へん' }, 'plainForm'],
  ['negative', '〜ず', 'without doing', { classicalNegative: 'ず|ずに' }, 'final'],
  ['past', '〜た', 'did; was', { beforeT: 'た', beforeD: 'だ', adjectivePast: 'た' }, 'plainForm'],
  ['past', '〜でした', 'did; was', { politePast: 'でした' }, 'plainForm'],
  ['te-form', '〜て', 'links to what follows, or makes a request', { beforeT: 'て', beforeD: 'で' }, 'teForm'],
  ['te-form', '〜て', 'and; because', { adverbial: 'て|って', nominal: 'で' }, 'teForm'],
  ['causative', '〜(さ)せる', 'make or let someone do', { causative: 'せる' }, 'causativeVerb'],
  ['passive', '〜(ら)れる', 'is done to someone; can also show respect', { passive: 'れる' }, 'ichidan'],
  ['passive or potential', '〜られる', 'is done, or can do; can also show respect', { passiveOrPotential: 'れる' }, 'ichidan'],
  ['potential', '', 'can do', { potential: 'る' }, 'ichidan'],
  ['potential', '〜できる', 'can do', { nominal: 'できる|出来る' }, 'ichidan'],
  ['causative', '〜(さ)す', 'make or let someone do; short for 〜(さ)せる', { causative: 'す' }, 'godanSu'],
  ['want to', '〜たい', 'want to do', { continuative: 'たい' }, 'adjective'],
  ['volitional', '〜(よ)う', "let's; I will", { volitional: 'う|っ|' }, 'final'],
  ['presumptive', '〜う', 'probably; right?', { presumptive: 'う|' }, 'final'],
  ['presumptive', '〜だろう', 'probably; right?', { plain: 'だろう|だろ' }, 'final'],
  ['conditional', '〜ば', 'if', { conditional: 'ば' }, 'final'],
  ['conditional', '〜りゃ', 'if; spoken for 〜ば', { spokenConditional: '' }, 'final'],
  ['conditional', '〜たら', 'if; when', { beforeT: 'たら', beforeD: 'だら', adjectivePast: 'たら' }, 'final'],
  ['conditional', '〜なら', 'if it is the case that', { plain: 'なら|ならば', nominal: 'なら|ならば' }, 'final'],
  ['listing', '〜たり', 'do things such as', { beforeT: 'たり', beforeD: 'だり', adjectivePast: 'たり' }, 'nominal'],
  ['imperative', '', 'an order or a request', { imperative: '' }, 'final'],
  ['imperative', '〜なさい', 'a firm but polite order', { continuative: 'なさい' }, 'final'],
  ['prohibitive', '〜な', "don't", { plain: 'な', contracted: 'な' }, 'final'],
  ['stem', '', 'links to what follows, or acts as a noun', { continuative: '' }, 'final'],
  ['exclamation', '', 'an adjective without its final い', { root: '|っ' }, 'final'],
  ['contraction', '〜ん', 'spoken for 〜る', { contracted: '' }, 'final'],
  ['adverbial', '〜く', 'describes a verb, like English "-ly"', { adverbial: '' }, 'final'],
  ['adverbial', '〜に', 'describes a verb, like English "-ly"', { nominal: 'に' }, 'final'],
  ['before a noun', '〜な', 'describes the noun that follows', { nominal: 'な' }, 'final'],
  ['copula', '〜だ', 'is', { nominal: 'だ' }, 'copula'],
  ['copula', '〜である', 'is; written style', { nominal: 'である' }, 'godanRu'],
  ['verb form', '〜する', 'turns the noun into a verb', { nominal: 'する' }, 'suru'],

  ['must', '〜なければならない', 'have to do', { negative: combineSuffixes(MUST_CONDITIONS, MUST_ENDINGS) }, 'adjective'],
  ['must', '〜なければなりません', 'have to do; polite', { negative: combineSuffixes(MUST_CONDITIONS, POLITE_MUST_ENDINGS) }, 'masen'],
  ['must', '〜なきゃ', 'have to, or unless; spoken for 〜なければ', { negative: 'なきゃ', adverbial: 'なきゃ' }, 'final'],
  ['must', '〜なくちゃ', 'have to; spoken for 〜なくては', { negative: 'なくちゃ|なくっちゃ', adverbial: 'なくちゃ' }, 'final'],
  ['must', '〜ねば', 'have to, or unless; literary', { classicalNegative: 'ねば' }, 'final'],
  ['must not', '〜てはいけない', 'not allowed to do', defineProhibition(MUST_ENDINGS), 'adjective'],
  ['must not', '〜てはいけません', 'not allowed to do; polite', defineProhibition(POLITE_MUST_ENDINGS), 'masen'],
  ['conditional', '〜ちゃ', 'if you do; spoken for 〜ては', { beforeT: 'ちゃ', beforeD: 'じゃ', adverbial: 'ちゃ' }, 'final'],

  ['ongoing', '〜ている', 'is doing, or is in that state', { te: 'いる|居る' }, 'ichidan'],
  ['ongoing', '〜てる', 'is doing, or is in that state; spoken for 〜ている', { te: 'る' }, 'ichidan'],
  ['ongoing', '〜ておる', 'is doing; humble or formal for 〜ている', { te: 'おる' }, 'godanRu'],
  ['ongoing', '〜ていらっしゃる', 'is doing; respectful for 〜ている', { te: 'いらっしゃる|らっしゃる' }, 'godanHonorific'],
  ['resulting state', '〜てある', 'has been done', { te: 'ある' }, 'godanRu'],
  ['completion', '〜てしまう', 'do completely, or to one’s regret', { te: 'しまう' }, 'godanU'],
  ['completion', '〜ちゃう', 'do completely, or to one’s regret; spoken for 〜てしまう', { beforeT: 'ちゃう|ちまう', beforeD: 'じゃう|じまう' }, 'godanU'],
  ['in advance', '〜ておく', 'do in preparation, or leave as it is', { te: 'おく|置く' }, 'godanKu'],
  ['in advance', '〜とく', 'do in preparation; spoken for 〜ておく', { beforeT: 'とく', beforeD: 'どく' }, 'godanKu'],
  ['try', '〜てみる', 'do and see what happens', { te: 'みる|見る' }, 'ichidan'],
  ['going on', '〜ていく', 'do and go, or keep on from now', { te: 'いく|行く|ゆく|く' }, 'godanIku'],
  ['coming', '〜てくる', 'do and come, or has come to be so', { te: 'くる' }, 'kuruInKana'],
  ['coming', '〜てくる', 'do and come, or has come to be so', { te: '来る' }, 'kuruInKanji'],
  ['request', '〜てください', 'please', { te: 'ください|下さい', continuative: 'ください|下さい', nominal: 'ください|下さい' }, 'final'],
  ['favor', '〜てくれる', 'someone does it for me or us', { te: 'くれる' }, 'kureru'],
  ['favor', '〜てくださる', 'someone kindly does it for me or us', { te: 'くださる|下さる' }, 'godanHonorific'],
  ['favor', '〜てあげる', 'do for someone', { te: 'あげる' }, 'ichidan'],
  ['favor', '〜てやる', 'do for, or to, someone; blunt', { te: 'やる' }, 'godanRu'],
  ['favor', '〜てもらう', 'have someone do', { te: 'もらう|貰う' }, 'godanU'],
  ['favor', '〜ていただく', 'have someone do; humble', { te: 'いただく|頂く', continuative: 'いただく|頂く', nominal: 'いただく|頂く' }, 'godanKu'],
  ['wish', '〜てほしい', 'want someone to do', { te: 'ほしい|欲しい' }, 'adjective'],
  ['even if', '〜ても', 'even if; even though', { te: 'も' }, 'final'],
  ['conditional', '〜ては', 'if; whenever', { te: 'は' }, 'final'],

  ['while', '〜ながら', 'while doing', { continuative: 'ながら' }, 'final'],
  ['while', '〜つつ', 'while doing; written style', { continuative: 'つつ' }, 'final'],
  ['looks like', '〜そう', 'seems; is about to', { continuative: 'そう', root: 'そう|さそう', nominal: 'そう' }, 'nominal'],
  ['too much', '〜すぎる', 'excessively', { continuative: 'すぎる|過ぎる', root: 'すぎる|過ぎる|さすぎる', nominal: 'すぎる|過ぎる' }, 'ichidan'],
  ['easy to', '〜やすい', 'easy or likely to do', { continuative: 'やすい|易い' }, 'adjective'],
  ['hard to', '〜にくい', 'difficult to do', { continuative: 'にくい' }, 'adjective'],
  ['hard to', '〜づらい', 'uncomfortable to do', { continuative: 'づらい' }, 'adjective'],
  ['shows signs', '〜がる', 'someone else seems to feel so', { root: 'がる' }, 'godanRu'],
  ['noun form', '〜さ', 'the degree of it, like English "-ness"', { root: 'さ', nominal: 'さ' }, 'final'],
  ['become', '〜くなる', 'come to be', { adverbial: 'なる' }, 'godanRu'],
  ['humble', 'お〜する', 'do, modestly, for someone', { continuative: 'する' }, 'suru'],
  ['humble', '〜いたす', 'do; humble for する', { continuative: 'いたす|致す', nominal: 'いたす|致す' }, 'godanSu'],
  ['respectful', '〜なさる', 'do; respectful for する', { continuative: 'なさる', nominal: 'なさる' }, 'godanHonorific'],
  ['should', '〜べき', 'ought to do', { plain: 'べき|べし' }, 'nominal'],
  ['apparently', '〜らしい', 'it seems; I hear that', { plain: 'らしい' }, 'adjective'],
  ['negative volitional', '〜まい', 'will not; probably not', { plain: 'まい', negative: 'まい' }, 'final'],
];
