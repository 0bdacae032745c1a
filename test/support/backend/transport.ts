export type BackendRequest = {
  method: string;
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
};

export type SocketHandlers = { onOpen(): void; onMessage(text: string): void; onClose(): void };
export type BackendSocket = { send(text: string): void; close(): void };

/** How a test reaches a backend, in process or over loopback. */
export type Transport = {
  sendRequest(request: BackendRequest): Promise<{ status: number; body: unknown }>;
  openSocket(path: string, handlers: SocketHandlers): BackendSocket;
};
