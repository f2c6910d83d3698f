import { useEffect, useState } from 'react';

import { useTypedPassword } from './useTypedPassword';
import { useApp } from '../../contexts/AppContext';
import { useTask } from '../../hooks/useTask';

export interface PasswordInput {
  value: string;
  setValue(value: string): void;
  problem: 'missing' | 'wrong' | null;
  secondsToWait: number;
  submit(): void;
  /** Props for the button that submits. */
  button: { busy: boolean; disabled: boolean; onPress(): void };
}

/** The state of a `MasterPasswordField`. `attempt` resolves to false for a wrong password. */
export function usePasswordInput(
  attempt: (password: string) => Promise<boolean>,
  onFailure?: (error: unknown) => void,
): PasswordInput {
  const { masterPassword } = useApp();
  const [value, setValue] = useTypedPassword();
  const [problem, setProblem] = useState<PasswordInput['problem']>(null);
  const [secondsToWait, setSecondsToWait] = useState(masterPassword.secondsToWait);
  const isWaiting = secondsToWait > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setSecondsToWait(masterPassword.secondsToWait()), 250);
    return () => clearInterval(timer);
  }, [isWaiting, masterPassword]);

  const { run, busy } = useTask(async () => {
    setProblem(value === '' ? 'missing' : null);
    if (value === '' || (await attempt(value))) return;
    setValue('');
    setProblem('wrong');
    setSecondsToWait(masterPassword.secondsToWait());
  }, onFailure);

  return {
    value,
    setValue,
    problem: value === '' ? problem : null,
    secondsToWait,
    submit: run,
    button: { busy, disabled: isWaiting, onPress: run },
  };
}
