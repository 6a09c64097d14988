export type HapticEffect = 'selection' | 'light' | 'success' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}
