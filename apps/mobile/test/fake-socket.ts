/** A fake WebSocket that records sent frames and emits the events that a test triggers. */
export class FakeSocket {
  readonly sentFrames: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {}

  send(data: string) {
    this.sentFrames.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitFrame(frame: { type: string; id?: string }) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  emitClose(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
