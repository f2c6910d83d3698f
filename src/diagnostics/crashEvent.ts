import * as v from 'valibot';

import {
  codeNameSchema,
  MAX_STACK_FRAMES,
  stackFrameSchema,
  type CrashEvent,
  type StackFrame,
} from './report';

/** Hermes and V8 both write `at name (place)`. V8 writes `at place` for a nameless function. */
const NAMED_FRAME = /^ {4}at (?:async |new )?(\S+)(?: \[as \S+\])? \((.+)\)$/;
const NAMELESS_FRAME = /^ {4}at (?:async )?(.+)$/;

/** Hermes bytecode, a URL or an absolute path, and then a line and a column. */
const PLACE = /^(?:address at |\w+:\/\/|\/).*:(\d+):(\d+)$/;

/** Says where a crash happened, and nothing of the data that it happened with. */
export function crashEventOf(thrown: unknown): CrashEvent {
  if (!(thrown instanceof Error)) return { name: 'crash', errorClass: typeof thrown, frames: [] };
  return {
    name: 'crash',
    // An error's `name` can be set to any text, whereas its class is named in the source.
    errorClass: codeNameOr('Error', thrown.constructor.name),
    frames: linesAfterMessage(thrown).flatMap(parseFrame).slice(0, MAX_STACK_FRAMES),
  };
}

/** Takes the message, which may quote a secret, out of the error itself. Its frames stay. */
export function eraseMessage(thrown: unknown): void {
  if (!(thrown instanceof Error)) return;
  const stack = `Error${linesAfterMessage(thrown).join('\n')}`;
  // Unlike an assignment, this cannot throw for an error whose message is read-only.
  Reflect.defineProperty(thrown, 'stack', { value: stack });
  Reflect.defineProperty(thrown, 'message', { value: '' });
}

/**
 * A stack opens with the message, whose lines may look like frames. If the message was changed
 * later, nothing shows where the first one ended, so no line is trusted.
 */
function linesAfterMessage({ message, stack }: Error): string[] {
  if (typeof message !== 'string' || typeof stack !== 'string') return [];
  const afterName = stack.replace(/^\w+(: )?/, '');
  if (!afterName.startsWith(`${message}\n`)) return [];
  return afterName.slice(message.length).split('\n');
}

/** Empty for a line that names no place in a script, such as a native frame. */
function parseFrame(text: string): StackFrame[] {
  const named = NAMED_FRAME.exec(text);
  const place = PLACE.exec(named?.[2] ?? NAMELESS_FRAME.exec(text)?.[1] ?? '');
  if (!place) return [];
  const frame = {
    functionName: codeNameOr('anonymous', named?.[1]),
    line: Number(place[1]),
    column: Number(place[2]),
  };
  return v.is(stackFrameSchema, frame) ? [frame] : [];
}

function codeNameOr(fallback: string, name: string | undefined): string {
  return v.is(codeNameSchema, name) ? name : fallback;
}
