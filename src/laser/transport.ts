export interface LaserAddress {
  host: string;
  port: number;
}

export interface SocketListeners {
  /** Receives text as it arrives: a chunk can hold part of a line, or several lines. */
  onData(chunk: string): void;
  /** Called at most once, when the peer or the network ends the connection; never after `close`. */
  onClose(): void;
}

export interface LaserSocket {
  /** Sends at once. Does nothing on a closed socket. */
  write(bytes: Uint8Array): void;
  close(): void;
}

export interface HttpRequest extends LaserAddress {
  /** Path and query, already percent-encoded. */
  path: string;
  signal: AbortSignal;
}

export interface HttpUploadRequest extends HttpRequest {
  contentType: string;
  /** The body is `bodyPrefix`, the file, then `bodySuffix`, sent with a fixed Content-Length. */
  bodyPrefix: string;
  /** Relative to the app's data directory. */
  filePath: string;
  bodySuffix: string;
  onProgress(sentByteCount: number, totalByteCount: number): void;
}

export interface HttpResponse {
  status: number;
  body: string;
}

/**
 * The laser's network, with no protocol knowledge and no timeouts of its own. Each call rejects on
 * a network failure and as soon as its `signal` aborts; an HTTP error status resolves.
 */
export interface LaserTransport {
  /** `signal` covers only the connection attempt. */
  openSocket(
    address: LaserAddress,
    listeners: SocketListeners,
    signal: AbortSignal,
  ): Promise<LaserSocket>;
  sendGet(request: HttpRequest): Promise<HttpResponse>;
  sendUpload(request: HttpUploadRequest): Promise<HttpResponse>;
}
