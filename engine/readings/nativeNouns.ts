/** Kanji that are everyday nouns with a kun reading, and keep it in new compounds (右膝, 塩鯖). */
const NATIVE_NOUNS = [
  '右左横縦裏奥底隅端脇隣先',
  '親母父兄姉弟妹娘孫嫁婿姫',
  '頭顔髪髭眉瞳耳鼻頬唇舌歯顎喉首肩腕肘手指爪拳胸背腹腰尻膝足踵肌骨汗涙息声',
  '犬猫馬牛豚羊猿熊鹿狐狸兎鼠虎猪鳥鶏鳩雀鴨虫蜂蟻蛇蛙亀貝蟹鮭鯖鯛鯵鰻鮪尾羽皮毛卵巣餌鬼',
  '花葉枝根芽苗草竹笹松杉桜梅桃柿栗芋豆麦稲葱苔蔵',
  '塩酢飯餅粥飴汁粉酒油',
  '雨雪霧霜雲星岩砂泥池沼谷坂丘崖浜磯畑庭森',
  '春夏秋冬朝昼赤青白黒緑紫',
  '紙布糸綿絹革紐縄網針板箱袋籠桶樽壺鉢皿鍋釜蓋箸棚机窓扉壁柱床畳傘靴袖襟帯鏡鍵鈴笛筆刀弓矢槍盾斧舟旗束穴傷枠',
].join('');

export function isNativeNoun(kanji: string): boolean {
  return kanji.length === 1 && NATIVE_NOUNS.includes(kanji);
}
