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
