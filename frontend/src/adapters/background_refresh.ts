/** A task that the system runs about twice a day while the app is closed. */
export interface BackgroundRefresh {
  /** Call at module scope of the entry file: a background launch may mount no React tree. */
  defineTask(task: () => Promise<void>): void;
  /** Does nothing where the system restricts background work. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}
