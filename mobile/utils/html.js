import { escape } from 'html-escaper';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value instanceof Markup) return value.source;
  return escape(String(value ?? ''));
}

/**
 * A template tag that escapes every value except a nested template. An array is concatenated, and null or
 * undefined renders nothing. `String(result)` is the HTML.
 */
export function buildHtml(strings, ...values) {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
