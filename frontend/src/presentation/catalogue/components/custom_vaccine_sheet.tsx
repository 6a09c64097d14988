import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '../../components/discard_dialog';
import { Sheet } from '../../components/sheet';
import { CustomVaccineForm } from './custom_vaccine_form';

interface CustomVaccineSheetProps extends Omit<
  ComponentProps<typeof CustomVaccineForm>,
  'onDirtyChange'
> {
  onClose: () => void;
}

/** Asks before closing drops the form's edits. */
export function CustomVaccineSheet({
  onClose,
  ...formProps
}: CustomVaccineSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        isFullHeight
        title={t('catalogue.picker.customTitle')}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <CustomVaccineForm {...formProps} onDirtyChange={setIsDirty} />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
