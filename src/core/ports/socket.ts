export interface SocketRequest {
  host: string;
  port: number;
  /** Anything but `off` sends SSLRequest first. `verify` checks the chain, but not the host name. */
  tls: 'off' | 'prefer' | 'require' | 'verify';
  /** PEM certificates to trust in place of the system's. */
  ca?: string;
  timeoutMs: number;
}

/** The `code` of the error with which `connect` rejects. */
export type SocketFailure = 'unreachable' | 'timeout' | 'ssl-refused' | 'certificate' | 'handshake';

/** TCP sockets by number, as a native module can offer them. */
export interface Sockets {
  /** `certificate` is the server's own, in DER, when the link is encrypted. */
  connect(request: SocketRequest): Promise<{ id: number; certificate: Uint8Array | null }>;
  /** The next bytes, or null at the end. Nothing is read ahead, which holds back a fast sender. */
  read(id: number): Promise<Uint8Array | null>;
  write(id: number, bytes: Uint8Array): Promise<void>;
  close(id: number): Promise<void>;
}
