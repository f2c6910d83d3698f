import fc from 'fast-check';

import { crashEventOf, eraseMessage } from './crashEvent';
import { MAX_STACK_FRAMES } from './report';
import { PlanLimitError } from '../vault/plan';

const FRAME = '    at save (address at index.android.bundle:1:52107)';
const PARSED = { functionName: 'save', line: 1, column: 52107 };
const FALSE_FRAME = '    at hunter2 (/app/pin.js:4821:9034)';

function errorWith(frames, message = 'Failed') {
  const stack = [`TypeError: ${message}`, ...frames].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

const framesOf = (error) => crashEventOf(error).frames;

it.each([
  ['Hermes bytecode', 'save (address at /var/My App.app/main.jsbundle:1:52107)', 'save', 1, 52107],
  ['Hermes source', 'save (http://localhost:8081/index.bundle?dev=true:90:12)', 'save', 90, 12],
  ['Hermes generator', '?anon_0_ (address at index.android.bundle:1:77)', 'anonymous', 1, 77],
  ['V8 method', 'Object.save [as run] (/app/store.js:10:5)', 'Object.save', 10, 5],
  ['V8 async', 'async save (/app/(tabs)/store.js:10:5)', 'save', 10, 5],
  ['V8 constructor', 'new Vault (file:///app/store.js:10:5)', 'Vault', 10, 5],
  ['V8 nameless', '/app/(tabs)/store.js:10:5', 'anonymous', 10, 5],
])('reads a %s frame', (_, text, functionName, line, column) => {
  expect(framesOf(errorWith([`    at ${text}`]))).toEqual([{ functionName, line, column }]);
});

it('skips native frames', () => {
  expect(framesOf(errorWith(['    at forEach (native)', FRAME]))).toEqual([PARSED]);
});

it('keeps only the top of a deep stack', () => {
  expect(framesOf(errorWith(Array(100).fill(FRAME)))).toHaveLength(MAX_STACK_FRAMES);
});

it("names the class of one of the app's errors, and the function that made it", () => {
  function refuse() {
    return new PlanLimitError();
  }

  expect(crashEventOf(refuse())).toMatchObject({
    errorClass: 'PlanLimitError',
    frames: expect.arrayContaining([expect.objectContaining({ functionName: 'refuse' })]),
  });
});

it('gives the same frames whatever the message, even one that looks like frames', () => {
  const lines = fc.array(fc.oneof(fc.string(), fc.constant(FALSE_FRAME)));

  fc.assert(
    fc.property(lines, (message) => {
      expect(framesOf(errorWith([FRAME], message.join('\n')))).toEqual([PARSED]);
    }),
  );
});

it.each(['Another message', 'Bad', ''])('trusts no frame once the message is "%s"', (changed) => {
  const error = errorWith([FRAME], `Bad note\n${FALSE_FRAME}`);
  error.message = changed;

  expect(framesOf(error)).toEqual([]);
});

it('does not take prose for a frame when the message was cut to its first line', () => {
  const error = errorWith([FRAME], 'Bad note\n    at home (safe:48:21)');
  error.message = 'Bad note';

  expect(framesOf(error)).toEqual([PARSED]);
});

it('keeps the frames of an error whose message was erased', () => {
  const error = errorWith([FRAME], `Bad note\n${FALSE_FRAME}`);

  eraseMessage(error);

  expect(framesOf(error)).toEqual([PARSED]);
});

it('ignores a name that was given to the error', () => {
  const error = Object.assign(errorWith([FRAME]), { name: 'hunter2' });

  expect(crashEventOf(error).errorClass).toBe('TypeError');
});

it.each([
  ['string', 'hunter2'],
  ['number', 4821],
  ['object', { name: 'hunter2', message: '', stack: `Error\n${FALSE_FRAME}` }],
  ['undefined', undefined],
])('reports only the type of a thrown %s', (errorClass, thrown) => {
  expect(crashEventOf(thrown)).toEqual({ name: 'crash', errorClass, frames: [] });
});
