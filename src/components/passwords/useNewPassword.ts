import { useState } from 'react';

import { useTypedPassword } from './useTypedPassword';
import { newPasswordProblem, type NewPasswordProblem } from '../../security/passwordKey';

export interface NewPassword {
  password: string;
  setPassword(password: string): void;
  repeated: string;
  setRepeated(repeated: string): void;
  wasSubmitted: boolean;
  /** Null until the form has been submitted, so that nobody is scolded mid-word. */
  problem: NewPasswordProblem | null;
  /** Shows any problem, and tells whether there is none. */
  validate(): boolean;
}

/** The state of `NewPasswordFields`. */
export function useNewPassword(): NewPassword {
  const [password, setPassword] = useTypedPassword();
  const [repeated, setRepeated] = useTypedPassword();
  const [wasSubmitted, setSubmitted] = useState(false);
  const problem = newPasswordProblem(password, repeated);

  function validate(): boolean {
    setSubmitted(true);
    return problem === null;
  }

  return {
    password,
    setPassword,
    repeated,
    setRepeated,
    wasSubmitted,
    problem: wasSubmitted ? problem : null,
    validate,
  };
}
