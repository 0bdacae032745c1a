export type BackendRequest = {
  method: 'GET' | 'POST';
  path: string;
  body?: object;
  headers?: Record<string, string>;
};
export type BackendResponse = { status: number; body: unknown };
export type SocketHandlers = { onOpen(): void; onMessage(text: string): void; onClose(): void };
export type BackendSocket = { send(text: string): void; close(): void };

/** The transport to Coram's own server. A call rejects when the server is unreachable or slow. */
export type BackendService = {
  sendRequest(request: BackendRequest): Promise<BackendResponse>;
  /** Returns up to `length` bytes from `offset`, and none when `offset` is past the end. */
  downloadRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** `onClose` follows every failure, including a failure to connect. */
  openSocket(path: string, handlers: SocketHandlers): BackendSocket;
};

export type NetworkService = {
  /** Reports each change of connectivity until the returned function is called. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};
