import type { ServerMessage } from '../wire/pg-client';

/** The way forward in this app, for errors where the server's own hint assumes psql or is missing. */
export function hintFor({ code, message, hint }: ServerMessage, lead: string): string | undefined {
  if (/^copy\b/.test(lead) && /could not open file .* for reading|COPY from a file/.test(message))
    return "COPY reads the server's own files. Write \\copy in place of COPY, on one line, to choose a file on this device.";
  if (code === '55006' && message.includes('accessed by other users'))
    return 'Each tab has a session of its own. Close the tabs in that database, or move them to another.';
  return hint;
}
