import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Banner } from '../../components/banner';
import { Sheet } from '../../components/sheet';
import { Touchable } from '../../components/touchable';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useAttachmentUri } from '../hooks/use_attachment_uri';
import { ZoomablePhoto } from './zoomable_photo';

interface AttachmentViewerProps {
  attachmentId: string;
  /** The accessibility label of the preview. */
  label: string;
}

/** A preview of a dose's photo that opens full screen, or a note that another device has it. */
export function AttachmentViewer({ attachmentId, label }: AttachmentViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useAttachmentUri(attachmentId);
  const [isOpen, setIsOpen] = useState(false);
  if (uri === null) {
    return <Banner icon="cellphone-lock" message={t('import.photo.elsewhere')} />;
  }
  return (
    <>
      <Touchable label={label} onPress={() => setIsOpen(true)} style={styles.preview}>
        {uri !== undefined && (
          <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.photo} />
        )}
      </Touchable>
      {isOpen && (
        <Sheet isFullHeight title={t('import.photo.label')} onClose={() => setIsOpen(false)}>
          <ZoomablePhoto uri={uri} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    height: 180,
    padding: SPACING.sm,
    backgroundColor: colors.viewer,
    borderRadius: RADIUS.card,
  },
  photo: { flex: 1 },
}));
