import type { ReactElement } from 'react';

import type { Vaccine } from '@/domain/catalogue/catalogue_model';

import { IconCircle, type IconName } from '../../components/icon';
import { type Audience, getAudienceIcon } from '../audiences';

export const DISEASE_ICON: IconName = 'virus-outline';

export const ROUTE_ICONS: Record<Vaccine['route'], IconName> = {
  injection: 'needle',
  oral: 'water-outline',
  nasal: 'spray',
};

interface EntryIconProps {
  audiences: readonly Audience[];
  /** Shown for an entry that concerns people; other entries show their animal. */
  humanIcon: IconName;
  size?: number;
}

export function EntryIcon({ audiences, humanIcon, size = 36 }: EntryIconProps): ReactElement {
  if (audiences.includes('human')) return <IconCircle name={humanIcon} size={size} />;
  const [species, ...otherSpecies] = audiences;
  const icon = species && otherSpecies.length === 0 ? getAudienceIcon(species) : 'paw';
  return <IconCircle name={icon} size={size} tone="completed" />;
}
