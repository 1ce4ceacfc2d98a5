// Playwright serializes each function and runs it in the page, so none can use another or an import.

/** Returns the rendered elements, without icons and without screens that another layer covers. */
export function listVisibleElements() {
  return [...document.querySelectorAll('body *')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert], .sr-only'),
  );
}

/** Returns what is shown or read aloud. */
export function listTexts(elements) {
  return elements.flatMap((element) => {
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return [...textNodes.map((node) => node.data), element.ariaLabel, element.placeholder].filter(Boolean);
  });
}

/** Finds text that leaves the screen, a clipping box or a filled shape, except by scrolling or an ellipsis. */
export function findOverflowingText(elements) {
  const axes = [
    { overflow: 'overflowX', start: 'left', end: 'right', tolerance: 1 },
    // A glyph box can be taller than its line.
    { overflow: 'overflowY', start: 'top', end: 'bottom', tolerance: 4 },
  ];

  function getTextBox(element) {
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return element.getBoundingClientRect();
    const { x, y, width, height } = element.getBoundingClientRect();
    return new DOMRect(x, y, Math.max(width, element.scrollWidth), Math.max(height, element.scrollHeight));
  }

  function isOverflowing(element, { overflow, start, end, tolerance }) {
    const textBox = getTextBox(element);
    for (let parent = element.parentElement; parent !== document.body; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (['auto', 'scroll'].includes(style[overflow]) || style.textOverflow === 'ellipsis') return false;
      if (style[overflow] === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const box = parent.getBoundingClientRect();
      if (textBox[start] < box[start] - tolerance || textBox[end] > box[end] + tolerance) return true;
    }
    return false;
  }

  return elements
    .filter((element) => element.isConnected)
    .filter((element) => element.firstChild?.nodeType === Node.TEXT_NODE && !element.matches('textarea'))
    .filter((element) => axes.some((axis) => isOverflowing(element, axis)))
    .map((element) => `overflowing text: ${element.textContent}`);
}

/** Finds ordinary words that are split over two lines because their column is too narrow. */
export function findSplitWords(elements) {
  const textNodes = elements.flatMap((element) => [...element.childNodes]).filter((node) => node.data);
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(/(?<!\S)[\p{L}\p{N}\p{Sc},.]{2,13}(?!\S)/gu)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map((box) => box.top)).size > 1;
      })
      .map(([word]) => `split word: ${word}`),
  );
}

/** Finds controls that are under 44 points, or fixed under the notch or the home bar. */
export function findUnreachableControls(elements, insets) {
  const minTargetSize = 44;
  const roles = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'];

  // react-native-web drops `hitSlop`, so it is read from React.
  function getHitSlop(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (typeof fiber.memoizedProps?.hitSlop === 'number') return fiber.memoizedProps.hitSlop;
    }
    return 0;
  }

  function isInScrollView(element) {
    if (element === null) return false;
    return getComputedStyle(element).overflowY === 'auto' || isInScrollView(element.parentElement);
  }

  return elements
    .filter((element) => element.isConnected)
    .filter((element) => roles.includes(element.role) || element.matches('a, button, input, textarea'))
    .flatMap((element) => {
      const { width, height, top, bottom } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (Math.round(Math.min(width, height)) + 2 * getHitSlop(element) < minTargetSize)
        return `small target (${Math.round(width)} × ${Math.round(height)}): ${name}`;

      const isScrim = height >= innerHeight;
      const isInSafeArea = top >= insets.top - 1 && bottom <= innerHeight - insets.bottom + 1;
      return isInSafeArea || isScrim || isInScrollView(element) ? [] : `outside the safe area: ${name}`;
    });
}

export function findPageOverflow() {
  const { scrollWidth, clientWidth } = document.documentElement;
  return scrollWidth > clientWidth ? [`page overflow: scrollWidth=${scrollWidth}`] : [];
}
