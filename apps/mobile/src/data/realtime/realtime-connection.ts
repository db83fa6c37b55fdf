import { isPlainObject } from "es-toolkit";

import type { ServerConnection } from "@/api/client";
import { parseJson } from "@/lib/json";
import { MS_PER_SECOND } from "@/lib/time";

export const HEARTBEAT_INTERVAL_MS = 25 * MS_PER_SECOND;
export const MAX_RECONNECT_DELAY_MS = 30 * MS_PER_SECOND;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type RealtimeOptions = {
  server: ServerConnection;
  token: string;
  /** Called when the server may have new rows. Events carry no data, so a lost one loses nothing. */
  onEvent: () => void;
  onUnauthorized: () => void;
};

/** Keeps one socket open between `connect` and `disconnect`. */
export class RealtimeConnection {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private isAwaitingFrame = false;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RealtimeOptions) {}

  connect(): void {
    if (this.socket) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    const { server, token } = this.options;
    const socket = server.createSocket(`${server.url.replace(/^http/, "ws")}/ws`);
    socket.onopen = (): void => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event): void => this.handleFrame(parseJson(event.data));
    socket.onclose = (event): void => this.handleClose(event.code);
    this.socket = socket;
    this.isAwaitingFrame = true;
    this.heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.heartbeatTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private handleFrame(frame: unknown): void {
    this.isAwaitingFrame = false;
    this.failureCount = 0;
    if (isPlainObject(frame) && frame.type !== "pong") {
      this.options.onEvent();
    }
  }

  private handleClose(code?: number): void {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.options.onUnauthorized();
      return;
    }
    const maxDelayMs = Math.min(MS_PER_SECOND * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnects of all clients after a server restart.
    this.reconnectTimer = setTimeout(() => this.connect(), (maxDelayMs * (1 + Math.random())) / 2);
  }

  /** A half-open socket never closes by itself, so an unanswered ping counts as a close. */
  private sendHeartbeat(): void {
    if (this.isAwaitingFrame) {
      this.handleClose();
      return;
    }
    this.isAwaitingFrame = true;
    this.socket?.send(JSON.stringify({ type: "ping" }));
  }
}
