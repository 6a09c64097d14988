import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/domain/records/record_types';

import { Badge } from '../../components/badge';

export function RoleBadge({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`family.roles.${role}`)} tone={role === 'viewer' ? 'neutral' : 'upcoming'} />
  );
}
