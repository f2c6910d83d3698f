export type PickedFile =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

/** A file in the app's cache, on its way out. */
export interface OutgoingFile {
  read(): Promise<Uint8Array>;
  /** Opens the share sheet. Resolves alike whether the user finished or cancelled. */
  share(): Promise<void>;
  /** Copies it, as a new file, to a folder the user picks. False when the user cancels. */
  saveToFolder(): Promise<boolean>;
}

export interface Files {
  /** True on Android, whose share sheet may offer no way to save. */
  offersSaveToFolder: boolean;
  /** Lets the user pick a file and reads it. The picker's copy is deleted, whatever happens. */
  pick(maxBytes: number): Promise<PickedFile>;
  write(name: string, text: string): Promise<OutgoingFile>;
  /** Deletes what earlier runs left in the cache. */
  sweep(): Promise<void>;
}

export interface Printer {
  /** Opens the print dialog. Cancelling it is not an error. */
  print(html: string): Promise<void>;
}
