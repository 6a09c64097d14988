import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { EmptyState } from '../../components/empty_state';
import { ListRow } from '../../components/list_row';
import { Screen } from '../../components/screen';
import { useIsCompactWindow } from '../../hooks/use_compact_window';
import type { PaperPages } from '../hooks/use_paper_pages';
import { PhotoPermissionBanner } from './photo_permission_banner';

interface PaperStartProps {
  profile: Profile;
  pages: PaperPages;
  onTypeRows: () => void;
  onImportDigital: () => void;
}

/** The ways to begin an import, shown while there is no draft. */
export function PaperStart({
  profile,
  pages,
  onTypeRows,
  onImportDigital,
}: PaperStartProps): ReactElement {
  const { t } = useTranslation();
  // The other ways to begin must stay in view under the permission banner.
  const isIntroductionHidden = useIsCompactWindow() && Boolean(pages.deniedSource);
  return (
    <Screen
      title={t('import.paper.title')}
      leading="close"
      footer={
        <Button
          icon="camera-outline"
          label={t('import.paper.takePhoto')}
          onPress={() => pages.addPages('camera')}
        />
      }
    >
      {pages.deniedSource && <PhotoPermissionBanner source={pages.deniedSource} />}
      {!isIntroductionHidden && (
        <EmptyState
          illustration="card-text-outline"
          title={t('import.paper.introTitle', { name: profile.name })}
          message={t('import.paper.introMessage')}
        />
      )}
      <CardList>
        <ListRow
          icon="image-multiple-outline"
          title={t('import.paper.choosePhotos')}
          onPress={() => pages.addPages('photos')}
        />
        <ListRow icon="keyboard-outline" title={t('import.paper.typeRows')} onPress={onTypeRows} />
        <ListRow
          icon="qrcode-scan"
          title={t('import.paper.digital')}
          subtitle={t('import.paper.digitalHint')}
          onPress={onImportDigital}
        />
      </CardList>
    </Screen>
  );
}
