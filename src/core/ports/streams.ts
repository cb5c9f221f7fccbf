/** Bytes that are pulled, so that a slow reader holds back the sender. */
export interface ByteSource {
  /** The next chunk, or null at the end. */
  read(): Promise<Uint8Array | null>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
}

/** A file that the user chose. */
export interface PickedFile {
  name: string;
  size: number;
  /** Reads from the first byte; may be called more than once. */
  open(): ByteSource & { close(): void };
  /** Deletes the picker's private copy. */
  release(): void;
}

/** A file in the app's cache, on its way to the user. */
export interface OutgoingFile extends ByteSink {
  /** Through the system's save dialog. True only once the whole file is written there. */
  save(): Promise<boolean>;
  /** Through the share sheet, which does not tell what became of it. */
  share(): Promise<void>;
  discard(): void;
}
