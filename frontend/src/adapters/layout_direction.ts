export type Direction = 'ltr' | 'rtl';

export interface LayoutDirection {
  getDirection(): Direction;
  /** Reloads the app if `direction` differs from the current one: persist state before calling. */
  applyDirection(direction: Direction): Promise<void>;
}
