import { html } from './html';

it('escapes interpolated text', () => {
  expect(html`<b>${'A & <B>'}</b>`.markup).toBe('<b>A &amp; &lt;B&gt;</b>');
});

it('embeds nested markup unchanged', () => {
  const items = [0, 1].map((index) => html`<i>${index}</i>`);
  expect(html`<b>${items}</b>`.markup).toBe('<b><i>0</i><i>1</i></b>');
});
