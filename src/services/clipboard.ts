export interface Clipboard {
  /** The system clears the text when the time is up, even if the app is no longer running. */
  copy(text: string, clearAfterSeconds: number): Promise<void>;
  /** Only for Paste buttons: reading the clipboard prompts on iOS. */
  paste(): Promise<string>;
  clear(): Promise<void>;
}
