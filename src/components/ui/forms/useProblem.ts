import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { Form } from './useForm';

/** Stands around only the part of a form that scrolls, since a footer is in view anyway. */
export const ProblemsContext = createContext<Pick<Form, 'addProblem'> | null>(null);

/** A ref for the view that shows this message, which makes it one of its form's problems. */
export function useProblem(message: string | null | undefined): RefObject<View | null> {
  const form = use(ProblemsContext);
  const view = useRef<View>(null);

  useEffect(() => {
    if (message && view.current) return form?.addProblem(view.current);
  }, [form, message]);

  return view;
}
