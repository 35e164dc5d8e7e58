import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../components/Field';
import { SwitchRow } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { findLatestLesson, PERIODS, WEEK_PATTERNS } from '../../domain/timetable';
import { useTimetable } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';
import { SubjectPicker } from './SubjectPicker';

export function LessonFields({ form, period }) {
  const { t } = useTranslation();
  const { lessons } = useTimetable();
  const { control, setValue, getValues, clearErrors, formState } = form;
  const [subjectId, customSubject] = useWatch({ control, name: ['subjectId', 'customSubject'] });
  const subjectError = customSubject === null ? formState.errors.customSubject : undefined;

  /** Prefills the subject's last teacher and room, but keeps what the user has typed. */
  function changeSubject(subject) {
    const previousLesson = findLatestLesson(lessons, { subjectId, customSubject });
    const latestLesson = findLatestLesson(lessons, subject);
    for (const name of ['teacherCode', 'room']) {
      const prefilledValues = ['', previousLesson?.[name], formState.defaultValues[name]];
      if (prefilledValues.includes(getValues(name))) setValue(name, latestLesson?.[name] ?? '');
    }
    setValue('subjectId', subject.subjectId, { shouldDirty: true });
    setValue('customSubject', subject.customSubject, { shouldDirty: true });
    clearErrors('customSubject');
  }

  return (
    <>
      <Field label={t('entry.subject')} error={subjectError}>
        <SubjectPicker
          subjectId={subjectId}
          customSubject={customSubject}
          isInvalid={Boolean(subjectError)}
          onChange={changeSubject}
        />
      </Field>
      {customSubject !== null && (
        <TextField
          control={control}
          name="customSubject"
          label={t('editor.customSubject')}
          returnKeyType="done"
        />
      )}
      <View className="flex-row gap-2.5">
        <TextField
          control={control}
          name="teacherCode"
          label={t('editor.teacherCode')}
          className="flex-1"
          autoCapitalize="characters"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('room')}
        />
        <TextField
          control={control}
          name="room"
          label={t('entry.room')}
          className="flex-1"
          returnKeyType="done"
        />
      </View>
      <Field label={t('editor.weekPattern')}>
        <Controller
          control={control}
          name="weekPattern"
          render={({ field }) => (
            <SegmentedControl
              label={t('editor.weekPattern')}
              options={WEEK_PATTERNS.map((value) => ({ value, label: t(`weekPatterns.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      {period < PERIODS.length && (
        <Controller
          control={control}
          name="fillsNextPeriod"
          render={({ field }) => (
            <SwitchRow
              title={t('editor.alsoPeriod', { period: period + 1 })}
              className="-mt-1 min-h-11 p-0"
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}
