/** Expo derives an error's code from the name of its Swift or Kotlin class. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
