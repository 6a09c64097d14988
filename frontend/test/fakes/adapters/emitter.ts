import type { Unsubscribe } from '@/adapters/subscription';

interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  hasListeners(): boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
