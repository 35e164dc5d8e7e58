import { useState } from 'react';
import { useStore } from 'zustand';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { Sheet } from '../../components/Sheet';
import { useTimetableWrite } from '../../hooks/use-timetable-write';
import { useTranslation } from '../../hooks/use-translation';

/** Stores `sharedLessons` as the user's timetable, after asking if that replaces one. */
export function ImportButton({ timetable, sharedLessons, onImported }) {
  const { t } = useTranslation();
  const { lessons, isUnreadable, replaceLessons } = useStore(timetable);
  const [isAsking, setIsAsking] = useState(false);
  const { runWrite, isWriting, hasFailed } = useTimetableWrite(onImported);
  const hasTimetable = lessons.length > 0 || isUnreadable;
  const closeSheet = () => setIsAsking(false);

  function importLessons() {
    closeSheet();
    runWrite(() => replaceLessons(sharedLessons));
  }

  return (
    <>
      {hasFailed && <ErrorBanner text={t('timetable.writeFailed')} />}
      <Button
        label={t('share.import')}
        isBusy={isWriting}
        onPress={hasTimetable ? () => setIsAsking(true) : importLessons}
      />
      <Sheet isOpen={isAsking} title={t('share.replaceTitle')} onClose={closeSheet}>
        <Confirmation
          message={t('share.replaceMessage')}
          confirmLabel={t('share.replaceConfirm')}
          onConfirm={importLessons}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}
