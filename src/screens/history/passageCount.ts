import { formatCount } from '../../passage/passageLimit';

export function formatPassageCount(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'passage' : 'passages'}`;
}
