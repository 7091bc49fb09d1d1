import type { LayoutCase } from '../scoreLayout';
import { photographLines } from './camera';
import { printChat, printSign } from './displayPages';
import { printMangaPages } from './mangaPages';
import { printHorizontalMenu, printMenuGrid, printReceipt, printVerticalMenu } from './menuPages';
import { printBookPage, printMagazinePage } from './prosePages';
import { createRandom, type Random } from './random';
import type { PrintedPage } from './typesetting';

export const PAGE_PRINTERS: Record<string, (random: Random) => PrintedPage> = {
  'book-columns': random => printBookPage('horizontal', random),
  'book-tiers': random => printBookPage('vertical', random),
  chat: printChat,
  magazine: printMagazinePage,
  'manga-page': random => printMangaPages(1, random),
  'manga-spread': random => printMangaPages(2, random),
  'menu-grid': printMenuGrid,
  'menu-horizontal': printHorizontalMenu,
  'menu-vertical': printVerticalMenu,
  receipt: printReceipt,
  sign: printSign,
};

export const PAGE_KINDS = Object.keys(PAGE_PRINTERS);

/** Generates one page for each of `count` consecutive seeds. */
export function generatePages(kind: string, firstSeed: number, count: number): LayoutCase[] {
  return Array.from({ length: count }, (_, index) => {
    const random = createRandom(firstSeed + index);
    const { lines, expectedBlocks } = PAGE_PRINTERS[kind](random);
    return { ...photographLines(lines, random), kind, expected: expectedBlocks.join('\n') };
  });
}
