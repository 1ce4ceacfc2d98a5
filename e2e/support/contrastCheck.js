// The shadow of a toast or a floating button is not the background of the text that it partly covers.
const BACKGROUND_STYLE = '* { -webkit-text-fill-color: transparent !important; box-shadow: none !important }';

// Runs in the page. `backgroundPng` is a screenshot of the page without its text.
async function measureContrasts(elements, backgroundPng) {
  const minContrast = 4.5;
  // A star or a wave crest behind a few pixels does not make a text unreadable.
  const ignoredPixelFraction = 0.05;

  const context = new OffscreenCanvas(innerWidth, innerHeight).getContext('2d', { willReadFrequently: true });
  context.drawImage(await createImageBitmap(new Blob([backgroundPng])), 0, 0, innerWidth, innerHeight);

  const parseColor = (cssColor) => cssColor.match(/[\d.]+/g).map(Number);

  // Relative luminance and contrast ratio, as WCAG 2 defines them.
  function getLuminance([red, green, blue]) {
    const linearize = (value) => (value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4);
    return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
  }

  function getContrast(firstColor, secondColor) {
    const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  /** False where `element` is clipped, or covered by a filled element. */
  function isExposedAt(element, x, y) {
    const stack = document.elementsFromPoint(x, y);
    const hasFill = (other) => parseColor(getComputedStyle(other).backgroundColor)[3] !== 0;
    return stack.includes(element) && !stack.slice(0, stack.indexOf(element)).some(hasFill);
  }

  /** Returns the background colors along the middle of each exposed line of `textNode`. */
  function listBackgroundColors(textNode) {
    const range = new Range();
    range.selectNode(textNode);
    return [...range.getClientRects()].flatMap(({ left, width, top, height }) => {
      const y = top + height / 2;
      return Array.from({ length: 20 }, (_, index) => left + (width * (index + 0.5)) / 20)
        .filter((x) => isExposedAt(textNode.parentElement, x, y))
        .map((x) => context.getImageData(x, y, 1, 1).data);
    });
  }

  // `elementsFromPoint` omits the elements that take no touches.
  const hitTestStyle = Object.assign(document.createElement('style'), {
    textContent: '#root * { pointer-events: auto !important }',
  });
  document.head.append(hitTestStyle);
  const defects = elements
    .filter((element) => element.isConnected && !element.closest('[aria-disabled=true]'))
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE && /[\p{L}\p{N}]/u.test(node.data))
    .flatMap((textNode) => {
      const textColor = parseColor(getComputedStyle(textNode.parentElement).color);
      const contrasts = listBackgroundColors(textNode).map((color) => getContrast(textColor, color));
      const contrast = contrasts.sort((a, b) => a - b)[Math.floor(contrasts.length * ignoredPixelFraction)];
      return contrast < minContrast ? `low contrast (${contrast.toFixed(2)}): ${textNode.data}` : [];
    });
  hitTestStyle.remove();
  return defects;
}

/**
 * Finds text under WCAG AA's contrast against the pixels behind it. axe cannot: it gives no result for text
 * over a picture or under a transparent layer, and the app's overlay layer covers every screen.
 *
 * @param {import('@playwright/test').Page} page
 * @param {import('@playwright/test').JSHandle<Element[]>} elements
 */
export async function findLowContrastText(page, elements) {
  const backgroundPng = await page.screenshot({ style: BACKGROUND_STYLE, animations: 'disabled' });
  return elements.evaluate(measureContrasts, new Uint8Array(backgroundPng));
}
