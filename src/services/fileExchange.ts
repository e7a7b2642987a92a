export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's file pickers. */
export interface FileExchange {
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}
