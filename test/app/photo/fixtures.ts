import type { Quad } from '../../../engine/layout/types';
import type { AnalyzedBlock } from '../../../src/screens/photo/capture/recognizePhoto';

export function createQuad(left: number, top: number, width: number, height: number): Quad {
  return [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
}

export function createBlock(overrides: Partial<AnalyzedBlock>): AnalyzedBlock {
  return {
    text: '出口',
    outlines: [createQuad(0, 0, 100, 50)],
    direction: 'horizontal',
    isSelectedByDefault: true,
    tokens: [],
    ...overrides,
  };
}
