export interface PickedFile {
  sizeBytes: number;
  /** Call it once. */
  readBytes(): Promise<Uint8Array>;
}

export interface SavedFile {
  fileName: string;
  /** Undefined where the platform does not reveal it. */
  folderName: string | undefined;
}

/** The system's file pickers. Each method resolves to undefined when the user cancels. */
export interface FileExchange {
  pickFile(): Promise<PickedFile | undefined>;
  /** Writes `<baseName>.csv` as UTF-8 to a folder that the user picks. It replaces no file. */
  saveCsvFile(baseName: string, text: string): Promise<SavedFile | undefined>;
}
