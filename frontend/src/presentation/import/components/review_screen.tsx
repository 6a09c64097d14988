import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '@/domain/records/record_types';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Divider } from '../../components/card';
import { ConfirmDialog } from '../../components/confirm_dialog';
import type { HeaderProps } from '../../components/header';
import { Screen } from '../../components/screen';
import { useIsLargeText } from '../../hooks/use_large_text';
import { SPACING } from '../../theme/metrics';
import type { ImportReview } from '../hooks/use_import_review';
import { useImportSave } from '../hooks/use_import_save';
import { useIsKeyboardOpen } from '../hooks/use_is_keyboard_open';
import { ReviewList } from './review_list';

interface ReviewScreenProps extends Pick<HeaderProps, 'title' | 'action'> {
  review: ImportReview;
  /** Shares the height with the list, so that both stay in view above the keyboard. */
  viewer?: ReactNode;
  listHeader: ReactNode;
  listFooter?: ReactNode;
  onSaved: (doses: readonly Dose[]) => Promise<void> | void;
}

/** The list in which the user checks the rows of any import and saves them as doses. */
export function ReviewScreen(props: ReviewScreenProps): ReactElement {
  const { review, viewer, listHeader, listFooter, onSaved, ...header } = props;
  const { t } = useTranslation();
  const { saveDoses, isSaving } = useImportSave(review, onSaved);
  const isKeyboardOpen = useIsKeyboardOpen();
  const [isConfirming, setIsConfirming] = useState(false);

  const buttons = (
    <ReviewButtons
      review={review}
      isSaving={isSaving}
      onSave={() => (review.unfinishedRows.length > 0 ? setIsConfirming(true) : saveDoses())}
    />
  );

  return (
    <Screen {...header} leading="close" isScrollable={false} footer={!isKeyboardOpen && buttons}>
      {viewer ? <View style={styles.viewer}>{viewer}</View> : null}
      <View style={styles.list}>
        <ReviewList
          review={review}
          header={
            <>
              {!isSaving && <RecordedDosesBanner review={review} />}
              {listHeader}
            </>
          }
          footer={review.activeRowId === null && listFooter}
        />
      </View>
      <Divider />
      {isConfirming && (
        <ConfirmDialog
          icon="playlist-edit"
          title={t('import.review.unfinishedTitle', { count: review.unfinishedRows.length })}
          message={t('import.review.unfinishedMessage')}
          confirmLabel={t('import.review.saveFinished')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={() => {
            setIsConfirming(false);
            saveDoses();
          }}
          onCancel={() => {
            setIsConfirming(false);
            review.activateRow(review.unfinishedRows[0]?.row.id ?? null);
          }}
        />
      )}
    </Screen>
  );
}

function RecordedDosesBanner({ review }: { review: ImportReview }): ReactElement | null {
  const { t } = useTranslation();
  if (review.filledDoses.length > 0) {
    return <Banner message={t('import.review.fillsRecorded')} />;
  }
  return review.isAllRecorded ? (
    <Banner variant="success" message={t('import.review.allRecorded')} />
  ) : null;
}

interface ReviewButtonsProps {
  review: ImportReview;
  isSaving: boolean;
  onSave: () => void;
}

function ReviewButtons({ review, isSaving, onSave }: ReviewButtonsProps): ReactElement {
  const { isAllRecorded } = review;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const count = review.doses.length;
  const hasFilledDoses = review.filledDoses.length > 0;
  const labelWithoutDoses = t(isAllRecorded && !hasFilledDoses ? 'common.done' : 'common.save');
  return (
    <View style={[styles.buttons, !isLargeText && styles.sideBySide]}>
      <Button
        variant="secondary"
        icon="plus"
        label={t('import.review.addRow')}
        onPress={() => review.addRows()}
        style={!isLargeText && styles.button}
      />
      <Button
        label={count > 0 ? t('import.review.save', { count }) : labelWithoutDoses}
        isDisabled={count === 0 && !hasFilledDoses && !isAllRecorded}
        isLoading={isSaving}
        onPress={onSave}
        style={!isLargeText && styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  list: { flex: 1.8 },
  buttons: { gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  button: { flex: 1 },
});
