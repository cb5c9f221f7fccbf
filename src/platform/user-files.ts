import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile, PickedFile } from '@/core/ports/streams';

const CHUNK_BYTES = 256 << 10;
const outgoing = () => new Directory(Paths.cache, 'outgoing');

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function reader(file: File) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    async read() {
      const chunk = handle.readBytes(CHUNK_BYTES);
      return chunk.length > 0 ? chunk : null;
    },
    close: () => handle.close(),
  };
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    open: () => reader(file),
    release: () => remove(file),
  };
}

export function createOutgoingFile(name: string, mimeType: string): OutgoingFile {
  const file = new File(outgoing(), name);
  file.create({ intermediates: true, overwrite: true });
  return {
    async write(bytes) {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    async save() {
      const folder = await Directory.pickDirectoryAsync().catch((cause: Error) =>
        /cancel/i.test(cause.message) ? null : Promise.reject(cause),
      );
      if (folder) await file.copy(folder, { overwrite: true });
      return folder !== null;
    },
    share: () => shareAsync(file.uri, { mimeType }),
    discard: () => remove(file),
  };
}

/** What an earlier run left behind: files on their way out, and the picker's copies. */
export function removeTemporaryFiles(): void {
  remove(outgoing());
  remove(new Directory(Paths.cache, 'DocumentPicker'));
}
