import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';
import type { Photo } from '@/adapters/photo_picker';
import { convertToPixels, FULL_AREA } from '@/domain/import/crop_area';
import type { DraftPage } from '@/domain/import/import_draft';

import { Button } from '../../components/button';
import { LoadingState } from '../../components/empty_state';
import { Sheet } from '../../components/sheet';
import { Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useAttachmentUri } from '../hooks/use_attachment_uri';
import { CropFrame } from './crop_frame';

interface CropSheetProps {
  page: DraftPage;
  /** Receives the edited photo, or null to remove the page. */
  onReplace: (photo: Photo | null) => Promise<void>;
  onClose: () => void;
}

export function CropSheet({ page, onReplace, onClose }: CropSheetProps): ReactElement {
  const { t } = useTranslation();
  const { imageEditor } = useAdapters();
  const { runAction, isRunning } = useActionRunner();
  const uri = useAttachmentUri(page.attachmentId);
  const [rotatedPhoto, setRotatedPhoto] = useState<Photo | null>(null);
  const [area, setArea] = useState(FULL_AREA);
  const photo = rotatedPhoto ?? (uri ? { uri, width: page.width, height: page.height } : null);

  async function rotatePhoto(): Promise<void> {
    if (!photo) return;
    setRotatedPhoto(await imageEditor.rotate(photo.uri, 90));
    setArea(FULL_AREA);
  }

  async function applyEdits(): Promise<void> {
    const editedPhoto =
      photo && area !== FULL_AREA
        ? await imageEditor.crop(photo.uri, convertToPixels(area, photo))
        : rotatedPhoto;
    return editedPhoto ? onReplace(editedPhoto) : onClose();
  }

  return (
    <Sheet isFullHeight title={t('import.photo.crop')} onClose={onClose}>
      <Text variant="secondary" align="center">
        {t('import.photo.cropHint')}
      </Text>
      {photo ? <CropFrame photo={photo} area={area} onChange={setArea} /> : <LoadingState />}
      <Row isWrapping style={styles.tools}>
        <Button
          variant="link"
          icon="rotate-right-variant"
          label={t('import.photo.rotate')}
          onPress={() => void runAction(rotatePhoto)}
        />
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('import.photo.removePage')}
          onPress={() => void runAction(() => onReplace(null))}
        />
      </Row>
      <Button
        icon="check"
        label={t('common.done')}
        isLoading={isRunning}
        onPress={() => void runAction(applyEdits)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'space-around' } });
