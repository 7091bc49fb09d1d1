import { measureAdvance } from '../../../engine/layout/layoutLine';
import type { Random } from './random';
import { CHAT_MESSAGES, SIGN_MESSAGES, SIGN_TITLES } from './sampleText';
import {
  combinePages,
  createBlock,
  createPrinter,
  printRow,
  wrapText,
  type PrintedPage,
} from './typesetting';

export function printSign(random: Random): PrintedPage {
  const printLine = createPrinter(random.drawBoolean(0.3) ? 'vertical' : 'horizontal');
  const alignment = random.pickItem([0, 0.5]);
  const linePitch = random.drawNumber(1.15, 1.7);
  const messages = Array.from({ length: random.drawInteger(1, 3) }, () => random.pickItem(SIGN_MESSAGES));
  let crossStart = 0;
  const blocks = [[random.pickItem(SIGN_TITLES)], ...messages].map((texts, blockIndex) => {
    const size = blockIndex === 0 ? random.drawNumber(1.6, 3) : random.drawNumber(0.8, 1.1);
    const lines = texts.map((text, index) =>
      printLine(text, -alignment * size * measureAdvance(text), crossStart + index * linePitch * size, size),
    );
    crossStart += (texts.length - 1) * linePitch * size + size + linePitch * random.drawNumber(0.8, 1.4);
    return createBlock(lines);
  });
  return combinePages(blocks);
}

/** Messages on both sides, each with its time beside it. */
export function printChat(random: Random): PrintedPage {
  const measure = random.drawInteger(12, 17);
  const screenWidth = measure + random.drawNumber(5, 9);
  const linePitch = random.drawNumber(1.2, 1.5);
  let top = 0;
  const messages = Array.from({ length: random.drawInteger(3, 9) }, () => {
    const texts = wrapText(random.pickItem(CHAT_MESSAGES), measure);
    const width = Math.max(...texts.map(text => text.length));
    const isSent = random.drawBoolean(0.5);
    const left = isSent ? screenWidth - width : 0;
    const message = createBlock(texts.map((text, index) => printRow(text, left, top + index * linePitch)));
    top += texts.length * linePitch;
    message.lines.push(
      printRow(`18:${random.drawInteger(10, 59)}`, isSent ? left - 3 : width + 1.2, top - 0.6, 0.65),
    );
    top += random.drawNumber(1.2, 2.2);
    return message;
  });
  return combinePages(messages);
}
