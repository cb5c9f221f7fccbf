/** What the preview's page and its host send each other: JSON, with byte arrays appended raw. */
export interface HostCall {
  id: number;
  service: string;
  method: string;
  args: unknown[];
}

export interface HostReply {
  id: number;
  result?: unknown;
  error?: { message: string; code?: unknown };
}

export function encodeFrame(message: HostCall | HostReply): Uint8Array<ArrayBuffer> {
  const attachments: Uint8Array[] = [];
  let attachedBytes = 0;
  const json = JSON.stringify(message, function (this: Record<string, unknown>, key, value) {
    // Read from the holder, since Node's Buffer has already turned itself into JSON.
    const original = this[key];
    if (!(original instanceof Uint8Array)) return value;
    attachments.push(original);
    return { $bytes: [attachedBytes, (attachedBytes += original.length)] };
  });
  const text = new TextEncoder().encode(json);
  const frame = new Uint8Array(4 + text.length + attachedBytes);
  new DataView(frame.buffer).setUint32(0, text.length);
  let offset = 4;
  for (const part of [text, ...attachments]) {
    frame.set(part, offset);
    offset += part.length;
  }
  return frame;
}

export function decodeFrame<Message extends HostCall | HostReply>(frame: Uint8Array): Message {
  const textEnd = 4 + new DataView(frame.buffer, frame.byteOffset).getUint32(0);
  const attached = frame.subarray(textEnd);
  return JSON.parse(new TextDecoder().decode(frame.subarray(4, textEnd)), (_key, value) =>
    value?.$bytes ? attached.subarray(...value.$bytes) : value,
  );
}
