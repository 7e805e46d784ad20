import type { Unsubscribe } from '../types';

export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  add(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
