import { afterReturn, withKindToggled, type Writing } from './writing';

/** One bar is the caret, and two are the ends of a selection. */
function writing(drawn: string): Writing {
  const [before, inside, after] = drawn.split('|');
  const end = before.length + (after === undefined ? 0 : inside.length);
  return { text: drawn.replaceAll('|', ''), selection: { start: before.length, end } };
}

function draw({ text, selection }: Writing) {
  return `${text.slice(0, selection.start)}|${text.slice(selection.start)}`;
}

function pressReturn(drawn: string) {
  return afterReturn(writing(drawn), drawn.replace('|', '\n'));
}

describe('the toolbar', () => {
  it.each([
    ['starts a list in an empty note', '|', 'checkbox', '- [ ] |'],
    ['keeps the caret in its word', 'a\nHo|use\nb', 'heading', 'a\n# Ho|use\nb'],
    ['acts on the line that the caret starts', 'a\n|b', 'bullet', 'a\n- |b'],
    ['acts on an empty first line', '|\nb', 'bullet', '- |\nb'],
    ['takes a kind off again', '- [x] Milk|', 'checkbox', 'Milk|'],
    ['keeps a caret from inside the marker on its line', 'a\n-| b', 'bullet', 'a\n|b'],
    ['swaps one kind for another', '- Milk|', 'checkbox', '- [ ] Milk|'],
    ['swaps the numbers of a list', '|1. a\n2. b|', 'bullet', '- a\n- b|'],
    ['keeps a number that is in no list', '3. Mai|', 'checkbox', '- [ ] 3. Mai|'],
    ['keeps the hash of a code', '# 4821|', 'bullet', '- # 4821|'],
    ['goes on from the number above', '4) a\nb|', 'numbered', '4) a\n5) b|'],
    ['numbers a selection, but not its gaps', '|a\n\nb\n|c', 'numbered', '1. a\n\n2. b|\nc'],
  ])('%s', (_, before, kind, after) => {
    expect(draw(withKindToggled(writing(before), kind))).toBe(after);
  });
});

describe('Return', () => {
  it.each([
    ['continues bullets at their depth', '  - a|', '  - a\n  - |'],
    ['follows a ticked box with an empty one', '- [x] a|\nb', '- [x] a\n- [ ] |\nb'],
    ['counts on, and changes no other number', '9. a|\n10. b', '9. a\n10. |\n10. b'],
    ['splits an item', '- a|b', '- a\n- |b'],
    ['ends a list on an empty item', '- a\n- |\nb', '- a\n|\nb'],
    ['ends a numbered list', '1. a\n2. |', '1. a\n|'],
  ])('%s', (_, before, after) => {
    expect(draw(pressReturn(before))).toBe(after);
  });

  it.each(['# House|', 'plain|', '|- a', '482. |'])('only breaks the line in "%s"', (drawn) => {
    expect(pressReturn(drawn)).toBeNull();
  });

  it('is not seen in pasted lines', () => {
    expect(afterReturn(writing('- a|'), '- a\nb\n')).toBeNull();
  });
});
