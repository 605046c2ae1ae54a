/**
 * Runs in the page. Describes each visible text that is truncated, broken inside a word, or wider
 * than its container.
 */
export function listTextOverflows(): string[] {
  const TOLERANCE = 1.5;

  function getTextRects(node: Node, start = 0, end = node.textContent.length): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function isTruncated(element: Element): boolean {
    return (
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4)
    );
  }

  function hasBrokenWord(element: Element): boolean {
    return [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .some((node) =>
        [...node.textContent.matchAll(/[\p{Script=Latin}\d:]{2,}/gu)].some(
          ({ 0: word, index }) => getTextRects(node, index, index + word.length).length > 1,
        ),
      );
  }

  function exceedsContainer(element: Element): boolean {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, position } = getComputedStyle(parent);
      if (overflowX === 'auto' || position === 'absolute') return false;
      const bounds = parent.getBoundingClientRect();
      const isOutside = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
      if (bounds.width > 0 && isOutside) return true;
    }
    return false;
  }

  const checks = { truncated: isTruncated, broken: hasBrokenWord, outside: exceedsContainer };
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && /[\p{L}\d]/u.test(element.textContent))
    .flatMap((element) =>
      Object.entries(checks)
        .filter(([, check]) => check(element))
        .slice(0, 1)
        .map(([problem]) => `${problem}: ${element.textContent}`),
    );
}
