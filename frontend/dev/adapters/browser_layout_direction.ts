import type { Direction, LayoutDirection } from '@/adapters/layout_direction';

import { readSetting, writeSetting } from './preview_settings';

export function createBrowserLayoutDirection(): LayoutDirection {
  const currentDirection: Direction = readSetting('direction') === 'rtl' ? 'rtl' : 'ltr';
  document.documentElement.dir = currentDirection;
  return {
    getDirection: () => currentDirection,
    async applyDirection(direction) {
      if (direction !== currentDirection) {
        writeSetting('direction', direction);
        location.reload();
      }
    },
  };
}
