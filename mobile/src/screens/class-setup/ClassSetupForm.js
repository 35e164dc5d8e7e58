import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { KeyboardAvoidingView } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Field, FieldError } from '../../components/Field';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { classSetupSchema, MAX_TEACHER_CLASS_COUNT } from '../../domain/profile';
import { getStartPath } from '../../domain/share-path';
import { useAccount, useProfile, useSession } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';
import { playSuccessHaptic } from '../../services/haptics.service';
import { ClassGrid } from './ClassGrid';

const ROLES = ['student', 'teacher'];

export function ClassSetupForm({ classes }) {
  const { t } = useTranslation();
  const { checkPlan } = useAccount();
  const profile = useProfile();
  const shareFragment = useSession((state) => state.pendingShareFragment);
  const isListed = (classId) => classes.some(({ id }) => id === classId);
  const { control, handleSubmit, setValue, setError, clearErrors, formState } = useForm({
    resolver: standardSchemaResolver(classSetupSchema),
    defaultValues: {
      role: profile.role,
      classIds: profile.classIds.filter(isListed),
      teacherCode: profile.teacherCode ?? '',
    },
  });
  const [role, classIds] = useWatch({ control, name: ['role', 'classIds'] });
  const isTeacher = role === 'teacher';
  const unlistedClassIds = profile.classIds.filter((classId) => !isListed(classId));

  function changeRole(nextRole) {
    clearErrors();
    setValue('role', nextRole);
    if (nextRole === 'student') setValue('classIds', classIds.slice(0, 1));
  }

  function toggleClass(classId) {
    clearErrors('classIds');
    if (!isTeacher) setValue('classIds', [classId]);
    else if (classIds.includes(classId))
      setValue(
        'classIds',
        classIds.filter((id) => id !== classId),
      );
    else if (classIds.length < MAX_TEACHER_CLASS_COUNT)
      setValue('classIds', [...classIds, classId]);
    else setError('classIds', { message: 'validation.teacherClassLimit' });
  }

  const submitForm = handleSubmit((values) => {
    profile.completeClassSetup(values);
    checkPlan();
    playSuccessHaptic();
    router.dismissTo(getStartPath(shareFragment));
  });

  const classGrid = (
    <ClassGrid
      label={t('entry.classes')}
      classes={classes}
      selectedIds={classIds}
      allowsSeveral={isTeacher}
      onPress={toggleClass}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <ScrollContent className="gap-4">
        {unlistedClassIds.length > 0 && (
          <Banner
            hue="blue"
            icon="school-outline"
            text={t('classSetup.classRemoved', { classes: unlistedClassIds.join(', ') })}
          />
        )}
        <SegmentedControl
          label={t('classSetup.role')}
          options={ROLES.map((value) => ({ value, label: t(`classSetup.${value}`) }))}
          value={role}
          onChange={changeRole}
        />
        {isTeacher && (
          <TextField
            control={control}
            name="teacherCode"
            label={t('classSetup.teacherCode')}
            placeholder={t('classSetup.teacherCodeHint')}
            icon="person-outline"
            autoCapitalize="characters"
            returnKeyType="done"
          />
        )}
        {isTeacher ? (
          <Field
            label={t('classSetup.classCount', {
              selected: classIds.length,
              max: MAX_TEACHER_CLASS_COUNT,
            })}
          >
            {classGrid}
          </Field>
        ) : (
          classGrid
        )}
      </ScrollContent>
      <BottomBar>
        <FieldError error={formState.errors.classIds} />
        <Button label={t('common.save')} onPress={submitForm} />
      </BottomBar>
    </KeyboardAvoidingView>
  );
}
