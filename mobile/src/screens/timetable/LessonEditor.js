import { View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { findPeriod } from '../../domain/periods';
import { getWeekDates } from '../../domain/school-date';
import { useToday } from '../../hooks/use-app';
import { useSchool, useSubjectCatalog } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { LessonFields } from './LessonFields';
import { useLessonEditor } from './use-lesson-editor';

/** Chooses between the A and the B lesson of a cell. */
function SlotSwitch({ editor }) {
  const { t } = useTranslation();
  const catalog = useSubjectCatalog();
  const options = ['A', 'B'].map((value) => {
    const lesson = editor.findSlotLesson(value);
    const subjectName = lesson ? catalog.getLessonSubject(lesson).name : t('editor.addLesson');
    return { value, label: `${value}: ${subjectName}` };
  });
  return (
    <SegmentedControl
      label={t('editor.slot')}
      options={options}
      value={editor.slot}
      onChange={editor.changeSlot}
    />
  );
}

function EditorActions({ editor, errorText }) {
  const { t } = useTranslation();
  return (
    <>
      {errorText && <ErrorBanner text={errorText} />}
      <View className="flex-row flex-wrap gap-2.5">
        {editor.lesson && (
          <Button
            variant="danger"
            icon="trash-outline"
            className="grow px-4"
            label={t('editor.delete')}
            onPress={editor.requestDeletion}
          />
        )}
        <Button
          className="grow-[4]"
          label={t('common.save')}
          isBusy={editor.isWriting}
          onPress={editor.saveForm}
        />
      </View>
    </>
  );
}

export function LessonEditor({ cell, parity, isOpen, onClose }) {
  const { t, formatDate } = useTranslation();
  const editor = useLessonEditor({ cell, parity, onClose });
  const times = findPeriod(cell.period, useSchool().periods);
  const weekday = formatDate(getWeekDates(useToday())[cell.weekday - 1], 'weekday');
  const errorText = editor.hasFailed && t('timetable.writeFailed');

  return (
    <Sheet
      isOpen={isOpen}
      title={t('timetable.cell', { weekday, period: cell.period })}
      subtitle={times && `${times.startTime} – ${times.endTime}`}
      footer={!editor.question && <EditorActions editor={editor} errorText={errorText} />}
      onClose={editor.requestClose}
    >
      {editor.question ? (
        <Confirmation {...editor.question} errorText={errorText} />
      ) : (
        <>
          {editor.slot !== 'all' && <SlotSwitch editor={editor} />}
          <LessonFields form={editor.form} period={cell.period} />
        </>
      )}
    </Sheet>
  );
}
