import type { OutgoingFile, PickedFile } from '@/core/ports/streams';

function picked(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    open() {
      const reader = file.stream().getReader();
      return {
        read: async () => (await reader.read()).value ?? null,
        close: () => void reader.cancel(),
      };
    },
    release() {},
  };
}

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () =>
      resolve(input.files?.[0] ? picked(input.files[0]) : null);
    input.click();
  });
}

/** A download stands for both the save dialog and the share sheet. */
export function createOutgoingFile(name: string, type: string): OutgoingFile {
  let parts: Blob[] = [];
  async function download() {
    const href = URL.createObjectURL(new Blob(parts, { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  }
  return {
    write: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
    save: () => download().then(() => true),
    share: download,
    discard: () => void (parts = []),
  };
}

export function removeTemporaryFiles(): void {}
