import type { RubySpan } from '../../engine/token';
import { TEXT_EMPTIED_EVENT, TEXT_RELEASED_EVENT } from '../common/textNodeEvents';
import { canAnnotate } from './elements';
import { expandPlaceholders } from './expandPlaceholders';
import { isComment, isElement, isText } from './nodeTypes';
import { findBoundaryPoint, isSameRun, splitIntoSegments, type Segment, type TextRun } from './textRun';
import { createRubyNodes, createWrapper, findEnclosingWrapper, isWrapper, unwrapInto } from './wrapper';

/**
 * Frameworks keep references to their text nodes, so an annotated run's nodes stay where they are,
 * emptied, and a wrapper after the last one displays their text.
 */
interface Annotation {
  run: TextRun;
  parent: Node | null;
  /** The tree in which the run is observed. The page can move it into one that is not. */
  root: Node;
  wrapper: Element;
  renderings: Rendering[];
}

/** The children of a wrapper that display `segment` with `spans`. */
interface Rendering {
  segment: Segment;
  spans: readonly RubySpan[];
  nodes: ChildNode[];
}

type SiblingDirection = 'previousSibling' | 'nextSibling';

/** Tracks the annotated text runs of one document, and adds and removes their wrappers. */
export class AnnotationRegistry {
  private readonly annotations = new Set<Annotation>();
  /** Keyed by each annotation's text nodes and by its wrapper. */
  private readonly annotationsByNode = new Map<Node, Annotation>();
  private readonly originalTexts = new Map<Text, string>();
  /** Total UTF-16 length of the annotated runs. */
  textLength = 0;

  hasNode(node: Node): boolean {
    return this.annotationsByNode.has(node);
  }

  /** Returns the text that `node` held before it was emptied, if it is annotated. */
  getOriginalText(node: Text): string | undefined {
    return this.originalTexts.get(node);
  }

  /** Reads the run that contains `textNode` as the page wrote it. */
  readRun(textNode: Text): TextRun {
    const nodes = [
      ...this.listAdjacentTextNodes(textNode, 'previousSibling').reverse(),
      textNode,
      ...this.listAdjacentTextNodes(textNode, 'nextSibling'),
    ];
    const nodeTexts = nodes.map(node => this.getOriginalText(node) ?? node.data);
    return { nodes, nodeTexts, text: nodeTexts.join('') };
  }

  /** Points `range` at the nodes that currently display `segment`. */
  selectSegment(range: Range, { run, index, start, end }: Segment): void {
    const nodes = this.annotationsByNode.get(run.nodes[0])?.renderings[index]?.nodes;
    if (nodes === undefined) {
      range.setStart(...findBoundaryPoint(run.nodes, start));
      range.setEnd(...findBoundaryPoint(run.nodes, end));
    } else {
      range.setStartBefore(nodes[0]);
      range.setEndAfter(nodes[nodes.length - 1]);
    }
  }

  /** Displays `spans` (offsets into the run) on `segment`, unless the page has changed or moved its run. */
  renderSegment(segment: Segment, spans: readonly RubySpan[]): void {
    const { run } = segment;
    if (!canAnnotate(run.nodes[0]) || !isSameRun(run, this.readRun(run.nodes[0]))) {
      return;
    }
    this.restoreOverlappingRuns(run);
    const existing = this.annotationsByNode.get(run.nodes[0]);
    if (JSON.stringify(spans) === JSON.stringify(existing?.renderings[segment.index].spans ?? [])) {
      return;
    }
    const { renderings } = existing ?? this.createAnnotation(run);
    const previousNodes = renderings[segment.index].nodes;
    const nodes = createRubyNodes(run.text, segment, spans);
    previousNodes[0].before(...nodes);
    previousNodes.forEach(node => node.remove());
    renderings[segment.index] = { segment, spans, nodes };
    if (renderings.every(rendering => rendering.spans.length === 0)) {
      this.restoreNode(run.nodes[0]);
    }
  }

  /** Returns the renderings of every run that `range` touches. */
  listRenderings(range: Range): Rendering[] {
    return [...this.annotations]
      .filter(annotation => range.intersectsNode(annotation.wrapper))
      .flatMap(annotation => annotation.renderings);
  }

  /** Restores the run that `node`, a text node or a wrapper, belongs to. */
  restoreNode(node: Node): void {
    const annotation = this.annotationsByNode.get(node);
    if (annotation !== undefined) {
      this.restoreRun(annotation);
    }
  }

  /** Restores runs, oldest first, until `length` characters are restored or none is left. */
  restoreOldest(length: number): void {
    const targetLength = this.textLength - length;
    for (const annotation of this.annotations) {
      if (this.textLength <= targetLength) {
        return;
      }
      this.restoreRun(annotation);
    }
  }

  /** Restores every run that the page edited, moved, split or detached; returns their parents. */
  restoreMutated(records: readonly MutationRecord[]): Node[] {
    const mutatedNodes = new Set<Node | null>(
      records.map(({ target }) => findEnclosingWrapper(target) ?? target),
    );
    const mutated = [...this.annotations].filter(
      annotation =>
        !annotation.wrapper.isConnected ||
        annotation.wrapper.getRootNode() !== annotation.root ||
        mutatedNodes.has(annotation.wrapper) ||
        annotation.run.nodes.some(node => mutatedNodes.has(node)) ||
        (mutatedNodes.has(annotation.parent) && !isRunIntact(annotation)),
    );
    mutated.forEach(annotation => this.restoreRun(annotation, mutatedNodes));
    // A mutated wrapper leaves its text in the page, so a copy of its nodes must not repeat it.
    const originalTexts = mutated
      .filter(({ wrapper }) => !mutatedNodes.has(wrapper))
      .flatMap(({ run }) => run.nodes.map((node, index) => [node, run.nodeTexts[index]] as const));
    expandPlaceholders(records, new Map(originalTexts));
    return mutated.flatMap(annotation => annotation.parent ?? []);
  }

  private listAdjacentTextNodes(textNode: Text, direction: SiblingDirection): Text[] {
    const nodes: Text[] = [];
    for (let node = textNode[direction]; node !== null; node = node[direction]) {
      if (isText(node)) {
        nodes.push(node);
      } else if (isElement(node) && !this.hasNode(node)) {
        break;
      }
    }
    return nodes;
  }

  /** Annotated runs merge when a separator between them is removed, and a node has only one annotation. */
  private restoreOverlappingRuns(run: TextRun): void {
    const annotations = new Set(run.nodes.flatMap(node => this.annotationsByNode.get(node) ?? []));
    for (const annotation of annotations) {
      if (!isSameRun(annotation.run, run)) {
        this.restoreRun(annotation);
      }
    }
  }

  private createAnnotation(run: TextRun): Annotation {
    const renderings = splitIntoSegments(run).map(segment => ({
      segment,
      spans: [],
      nodes: createRubyNodes(run.text, segment, []),
    }));
    const wrapper = createWrapper(renderings.flatMap(rendering => rendering.nodes));
    run.nodes[run.nodes.length - 1].after(wrapper);
    const annotation: Annotation = {
      run,
      parent: wrapper.parentNode,
      root: wrapper.getRootNode(),
      wrapper,
      renderings,
    };
    for (const node of run.nodes) {
      this.originalTexts.set(node, node.data);
      emptyTextNode(node);
      this.annotationsByNode.set(node, annotation);
    }
    this.annotationsByNode.set(wrapper, annotation);
    this.annotations.add(annotation);
    this.textLength += run.text.length;
    return annotation;
  }

  /** Whatever the page wrote to `mutatedNodes` takes precedence over the original text. */
  private restoreRun(annotation: Annotation, mutatedNodes: ReadonlySet<Node | null> = new Set()): void {
    const { run, wrapper } = annotation;
    [wrapper, ...run.nodes].forEach(node => this.annotationsByNode.delete(node));
    this.annotations.delete(annotation);
    this.textLength -= run.text.length;
    for (const node of run.nodes) {
      this.originalTexts.delete(node);
      node.dispatchEvent(new Event(TEXT_RELEASED_EVENT));
    }

    if (mutatedNodes.has(wrapper) && !run.nodes.some(node => mutatedNodes.has(node))) {
      unwrapInto(wrapper, run.nodes[0]);
      return;
    }
    wrapper.remove();
    run.nodes.forEach((node, index) => {
      if (!mutatedNodes.has(node)) {
        node.data = run.nodeTexts[index];
      }
    });
  }
}

function emptyTextNode(node: Text): void {
  const text = node.data;
  if (text !== '') {
    node.data = '';
    node.dispatchEvent(new CustomEvent(TEXT_EMPTIED_EVENT, { detail: text, composed: true }));
  }
}

function findSibling(node: Node, direction: SiblingDirection): Node | null {
  let sibling = node[direction];
  while (isComment(sibling)) {
    sibling = sibling[direction];
  }
  return sibling;
}

function isTextOrWrapper(node: Node | null): boolean {
  return isText(node) || isWrapper(node);
}

/** True when the run's nodes and its wrapper are still consecutive and adjoin no other text. */
function isRunIntact({ run, parent, wrapper }: Annotation): boolean {
  return (
    wrapper.parentNode === parent &&
    run.nodes.every(
      (node, index) => findSibling(node, 'nextSibling') === (run.nodes[index + 1] ?? wrapper),
    ) &&
    !isTextOrWrapper(findSibling(run.nodes[0], 'previousSibling')) &&
    !isTextOrWrapper(findSibling(wrapper, 'nextSibling'))
  );
}
