import { html } from './html';

it('escapes markup in a value', () => {
  expect(String(html`<b>${'<i>"Sails" & Søn</i>'}</b>`)).toBe(
    '<b>&lt;i&gt;&quot;Sails&quot; &amp; Søn&lt;/i&gt;</b>',
  );
});

it('escapes the values of nested templates once', () => {
  const items = ['R&D', 'Deck'].map((name) => html`<i>${name}</i>`);

  expect(String(html`<b>${items}</b>`)).toBe('<b><i>R&amp;D</i><i>Deck</i></b>');
});

it('renders 0 and omits null', () => {
  expect(String(html`<b>${0}${null}</b>`)).toBe('<b>0</b>');
});
