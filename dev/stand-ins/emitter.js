import { EventEmitter } from 'node:events';

/** An in-process stand-in for the socket.io client, with the same event names. */
export default class InProcessSocket extends EventEmitter {
  constructor() {
    super();
    this.setMaxListeners(0);
    this.connected = false;
    /** The `{ event, payload }` records of what the app has emitted. */
    this.sentEvents = [];
    this.ackHandlers = new Map();
  }

  connect() {
    this.connected = true;
    this.emitFromServer('connect');
    return this;
  }

  disconnect() {
    this.connected = false;
    this.emitFromServer('disconnect');
    return this;
  }

  timeout() {
    return this;
  }

  emit(event, payload) {
    this.sentEvents.push({ event, payload });
    return this;
  }

  async emitWithAck(event, payload) {
    this.emit(event, payload);
    const handler = this.ackHandlers.get(event);
    if (!handler) throw new Error(`No acknowledgement for "${event}": operation has timed out`);
    return handler(payload);
  }

  /** `handler(payload)` returns the acknowledgement for `event`. */
  setAckHandler(event, handler) {
    this.ackHandlers.set(event, handler);
  }

  emitFromServer(event, payload) {
    super.emit(event, payload);
  }
}
