import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupPhotoIds } from '@/domain/records/photo_links';
import type { Dose } from '@/domain/records/record_types';
import { joinDetails } from '@/i18n/text_lists';
import { ATTACHMENTS, definePhotoLinks } from '@/store/attachments';
import { useDeviceValue } from '@/store/hooks/device_hooks';
import { useServices } from '@/store/services_context';

import { Row } from '../../components/stack';
import { AttachmentViewer } from '../../import/components/attachment_viewer';

/** The dose's photos on this device or, if there is none, a note that another device has one. */
export function DosePhotos({ dose }: { dose: Dose }): ReactElement | null {
  const { t } = useTranslation();
  const { records } = useServices();
  const attachments = useDeviceValue(ATTACHMENTS);
  const links = useDeviceValue(definePhotoLinks(dose.profileId));
  const photoIds = [
    ...(groupPhotoIds(records.listDoses(dose.profileId), links).get(dose.id) ?? []),
  ];
  const localIds = photoIds.filter((photoId) => attachments.some(({ id }) => id === photoId));
  const label = t('import.photo.open');

  if (localIds.length <= 1) {
    const attachmentId = localIds[0] ?? photoIds[0];
    return attachmentId ? <AttachmentViewer attachmentId={attachmentId} label={label} /> : null;
  }
  return (
    <Row isWrapping>
      {localIds.map((attachmentId, index) => (
        <View key={attachmentId} style={styles.photo}>
          <AttachmentViewer
            attachmentId={attachmentId}
            label={joinDetails([label, String(index + 1)])}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { flexGrow: 1, flexBasis: '45%' } });
