// A form's fields shadow its members of the same name, so these take the method from the prototype.

export function matchesSelector(element: Element, selector: string): boolean {
  return Element.prototype.matches.call(element, selector);
}

export function findClosest(element: Element, selector: string): Element | null {
  return Element.prototype.closest.call(element, selector);
}
