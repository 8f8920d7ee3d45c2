/** An event with one handler. The latest value emitted without a handler goes to the next one. */
export class BufferedEvent<Value> {
  private handler: ((value: Value) => void) | null = null;
  private pendingValue: Value | null = null;

  emit(value: Value): void {
    this.pendingValue = this.handler ? null : value;
    this.handler?.(value);
  }

  subscribe(handler: (value: Value) => void): () => void {
    this.handler = handler;
    if (this.pendingValue !== null) {
      this.emit(this.pendingValue);
    }

    return () => {
      if (this.handler === handler) {
        this.handler = null;
      }
    };
  }
}
