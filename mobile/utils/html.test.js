import { buildHtml } from './html';

it('escapes markup in a value', () => {
  expect(String(buildHtml`<b>${'<i>"Sails" & Søn</i>'}</b>`)).toBe(
    '<b>&lt;i&gt;&quot;Sails&quot; &amp; Søn&lt;/i&gt;</b>',
  );
});

it('escapes the values of nested templates once', () => {
  const items = ['R&D', 'Deck'].map((name) => buildHtml`<i>${name}</i>`);

  expect(String(buildHtml`<b>${items}</b>`)).toBe('<b><i>R&amp;D</i><i>Deck</i></b>');
});

it('renders 0 and omits null', () => {
  expect(String(buildHtml`<b>${0}${null}</b>`)).toBe('<b>0</b>');
});
