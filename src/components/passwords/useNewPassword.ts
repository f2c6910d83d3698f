import { useState } from 'react';

import { useTypedPassword } from './useTypedPassword';
import { strengthOf } from '../../passwords/strength';
import { newPasswordProblem, type NewPasswordProblem } from '../../security/passwordKey';

export interface NewPassword {
  password: string;
  setPassword(password: string): void;
  repeated: string;
  setRepeated(repeated: string): void;
  wasSubmitted: boolean;
  /** Null until the form has been submitted, so that nobody is scolded mid-word. */
  problem: NewPasswordProblem | null;
  /** Shows any problem, and tells whether there is none. The password may not equal `current`. */
  validate(current?: string): boolean;
  /** For a master password: a weak one proceeds only if the user, asked again, insists on it. */
  askIfWeak(proceed: () => void): void;
  /** The answers to that question, while it is open. */
  question: { accept(): void; decline(): void } | null;
}

/** The state of `NewPasswordFields`. */
export function useNewPassword(): NewPassword {
  const [password, setPassword] = useTypedPassword();
  const [repeated, setRepeated] = useTypedPassword();
  const [current, setCurrent] = useTypedPassword();
  const [accepted, setAccepted] = useTypedPassword();
  const [wasSubmitted, setSubmitted] = useState(false);
  const [question, setQuestion] = useState<NewPassword['question']>(null);

  // Leaving the app empties the password, and the question about it goes too.
  if (question && password === '') setQuestion(null);

  function validate(currentPassword = ''): boolean {
    setSubmitted(true);
    setCurrent(currentPassword);
    return newPasswordProblem(password, repeated, currentPassword) === null;
  }

  function askIfWeak(proceed: () => void): void {
    if (strengthOf(password).rating !== 'weak' || password === accepted) return proceed();

    setQuestion({
      accept() {
        setQuestion(null);
        setAccepted(password);
        proceed();
      },
      decline: () => setQuestion(null),
    });
  }

  return {
    password,
    setPassword,
    repeated,
    setRepeated,
    wasSubmitted,
    problem: wasSubmitted ? newPasswordProblem(password, repeated, current) : null,
    validate,
    askIfWeak,
    question,
  };
}
