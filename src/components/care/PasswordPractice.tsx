import type { ReactNode } from 'react';

export function PasswordPractice(): ReactNode {
  return null;
}
