// These functions run in the page.

/** Lists text that overflows its own box or the screen's width. Snippets clamp themselves on purpose. */
export function listCutOffTexts(): string[] {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  return [...layer.querySelectorAll('[lang][dir]')]
    .filter((element) => {
      const style = getComputedStyle(element);
      if (!element.checkVisibility() || style.textOverflow === 'ellipsis') return false;
      const { left, right } = element.getBoundingClientRect();
      const control = element.closest('button, [role=radio], [role=tab]')?.getBoundingClientRect();
      const [minX, maxX] = control
        ? [Math.max(0, control.left), Math.min(innerWidth, control.right)]
        : [0, innerWidth];
      return element.scrollWidth > element.clientWidth + 2 || left < minX - 1 || right > maxX + 1;
    })
    .map((element) => element.textContent);
}

/** Lists the reader's controls that are under 44 points in either direction. */
export function listSmallTargets(): string[] {
  return [
    ...document.querySelectorAll('button, [role=radio], [role=tab], [role=switch], [role=slider]'),
  ]
    .filter(
      (element) =>
        element.checkVisibility() &&
        element.ariaLabel !== 'Dev panel' &&
        Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Splits the text of each element into the rows that it is drawn in. */
export function listTextRows(elements: Element[]): string[][] {
  return elements.map((element) => {
    const rowByTop = new Map<number, string>();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const range = new Range();
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      for (let index = 0; index < node.length; index += 1) {
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const { top } = range.getBoundingClientRect();
        rowByTop.set(top, (rowByTop.get(top) ?? '') + node.data[index]);
      }
    }
    return [...rowByTop.values()];
  });
}
