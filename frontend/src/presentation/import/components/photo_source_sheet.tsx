import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/action_sheet';
import type { PhotoSource } from '../hooks/use_paper_pages';

interface PhotoSourceSheetProps {
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ onSelect, onClose }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('import.paper.addPage')}
      actions={[
        {
          label: t('import.paper.takePhoto'),
          icon: 'camera-outline',
          onPress: () => onSelect('camera'),
        },
        {
          label: t('import.paper.choosePhotos'),
          icon: 'image-multiple-outline',
          onPress: () => onSelect('photos'),
        },
      ]}
      onClose={onClose}
    />
  );
}
