import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Direction, LayoutDirection } from '../layout_direction';
import { expoStorage } from './expo_storage';

const REQUESTED_DIRECTION_KEY = 'device.requestedDirection';

function getDirection(): Direction {
  return I18nManager.isRTL ? 'rtl' : 'ltr';
}

export const expoLayoutDirection: LayoutDirection = {
  getDirection,
  async applyDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');

    // One reload per change: a host that resets the direction on each launch would otherwise loop.
    const isNewRequest = direction !== (await expoStorage.getItem(REQUESTED_DIRECTION_KEY));
    await expoStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
    if (isNewRequest && direction !== getDirection()) {
      await reloadAppAsync('Layout direction changed');
    }
  },
};
