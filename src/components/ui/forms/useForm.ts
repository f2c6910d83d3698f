import { createContext, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Measurable, Scroller } from '../layout/useScroller';

/**
 * Every page, sheet and dialog is a form, which scrolls to its first problem when it is refused.
 * The kit's buttons, inputs and notices report to it, so a screen only has to show its errors.
 */
export interface Form {
  /** Shows the first problem, whether it is new or not. */
  submitted(): void;
  /** Some other button was pressed. The form moves only if a new problem comes of it. */
  pressed(): void;
  /** Problems come and go as the user types, so the form holds still until the next press. */
  edited(): void;
  /** Returns the function that removes it again. */
  addProblem(view: Measurable): () => void;
}

/** Stands around the whole form, with its footer. */
export const FormContext = createContext<Form | null>(null);

export function useForm(scrollToFirst: Scroller['scrollToFirst']): Form {
  const [form] = useState(() => createForm(scrollToFirst));
  return form;
}

function createForm(scrollToFirst: Scroller['scrollToFirst']): Form {
  const problems = new Set<Measurable>();
  let isAwaitingAnswer = false;
  let frame = 0;

  async function showFirstProblem(): Promise<void> {
    if (problems.size === 0) return;
    // An open keyboard could cover the problem, and pulls the page back to the focused input.
    await KeyboardController.dismiss();
    await scrollToFirst([...problems]);
  }

  /** By the next frame, all the errors of one refusal have been laid out. */
  function showAtNextFrame(): void {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(showFirstProblem);
  }

  return {
    submitted() {
      isAwaitingAnswer = true;
      if (problems.size > 0) showAtNextFrame();
    },
    pressed() {
      isAwaitingAnswer = true;
    },
    edited() {
      isAwaitingAnswer = false;
    },
    addProblem(view) {
      problems.add(view);
      if (isAwaitingAnswer) showAtNextFrame();
      return () => void problems.delete(view);
    },
  };
}
