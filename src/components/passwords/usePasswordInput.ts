import { useEffect, useState } from 'react';

import { useTypedPassword } from './useTypedPassword';
import { secondsToWait } from '../../actions/checkPassword';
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
  const app = useApp();
  const [value, setValue] = useTypedPassword();
  const [problem, setProblem] = useState<PasswordInput['problem']>(null);
  const [seconds, setSeconds] = useState(() => secondsToWait(app));
  const isWaiting = seconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setSeconds(secondsToWait(app)), 250);
    return () => clearInterval(timer);
  }, [app, isWaiting]);

  const { run, busy } = useTask(async () => {
    setProblem(value === '' ? 'missing' : null);
    if (value === '' || (await attempt(value))) return;
    setValue('');
    setProblem('wrong');
    setSeconds(secondsToWait(app));
  }, onFailure);

  return {
    value,
    setValue,
    problem: value === '' ? problem : null,
    secondsToWait: seconds,
    submit: run,
    button: { busy, disabled: isWaiting, onPress: run },
  };
}
