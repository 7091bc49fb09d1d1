import type { TextRun } from './textRun';

const STREAM_TIMEOUT_MS = 1000;
const MAX_REVERT_COUNT = 3;

/** Identifies text that must stay plain: text that is being streamed in, or whose ruby the page reverts. */
export class VolatileTextTracker {
  /** A script that streams with `appendData` or `data +=` needs the node's data to stay in it. */
  private readonly streamTimers = new Map<Text, number>();
  /** Keyed by text, because a page that reverts a change usually replaces the nodes. */
  private readonly revertCounts = new Map<string, number>();

  constructor(private readonly onStreamEnd: (parent: Node | null) => void) {}

  isVolatile({ nodes, text }: TextRun): boolean {
    return (
      (this.revertCounts.get(text) ?? 0) >= MAX_REVERT_COUNT ||
      nodes.some(node => this.streamTimers.has(node))
    );
  }

  recordEdit(node: Text, previousText: string): void {
    if (node.length <= previousText.length || !node.data.startsWith(previousText)) {
      return;
    }
    clearTimeout(this.streamTimers.get(node));
    const timer = window.setTimeout(() => {
      this.streamTimers.delete(node);
      this.onStreamEnd(node.parentNode);
    }, STREAM_TIMEOUT_MS);
    this.streamTimers.set(node, timer);
  }

  recordReverts(runs: readonly TextRun[]): void {
    for (const text of new Set(runs.map(run => run.text))) {
      this.revertCounts.set(text, (this.revertCounts.get(text) ?? 0) + 1);
    }
  }
}
