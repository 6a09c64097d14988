import type { ReactElement } from 'react';

import type { Profile } from '@/domain/records/record_types';

import { Avatar } from './avatar';
import { Column, Row } from './stack';
import { Text } from './text';

/** Says whose record a page shows. */
export function ProfileHeading({
  profile,
  subtitle,
}: {
  profile: Profile;
  subtitle?: string;
}): ReactElement {
  return (
    <Row gap="md">
      <Avatar profile={profile} size={36} />
      <Column isFlexible>
        <Text variant="section">{profile.name}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
    </Row>
  );
}
