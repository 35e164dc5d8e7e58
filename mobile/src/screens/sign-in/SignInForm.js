import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useApp, useSession } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';
import { isUnauthorizedError } from '../../services/api.service';

const signInSchema = z.object({
  username: z.string().trim().min(1, 'validation.username'),
  password: z.string().min(1, 'validation.password'),
  isPersistent: z.boolean(),
});

function describeSignInError(error, t) {
  const status = error.response?.status;
  if (isUnauthorizedError(error) || status === 400) return t('signIn.wrongCredentials');
  if (status === 429) {
    const waitSeconds = Number(error.response.headers['retry-after']) || 60;
    return t('signIn.tooManyAttempts', { count: Math.ceil(waitSeconds / 60) });
  }
  return t(error.isAxiosError && !error.response ? 'signIn.offline' : 'signIn.unavailable');
}

function PersistenceCheckbox({ isChecked, onChange }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      className="-my-2 min-h-11 flex-row items-center gap-2"
      onPress={() => onChange(!isChecked)}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={22}
        className={isChecked ? 'text-primary-text' : undefined}
      />
      <Text className="flex-1 text-foreground-secondary">{t('signIn.keepSignedIn')}</Text>
    </Touchable>
  );
}

export function SignInForm() {
  const { t } = useTranslation();
  const { tokenStorage } = useApp().services;
  const signIn = useSession((state) => state.signIn);
  const expiredUsername = useSession((state) => state.expiredUsername);
  const [signInError, setSignInError] = useState(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { username: expiredUsername ?? '', password: '', isPersistent: false },
  });

  const submitForm = handleSubmit(async (values) => {
    setSignInError(null);
    await signIn(values).catch(setSignInError);
  });

  return (
    <Card className="gap-4 p-5">
      {signInError && <ErrorBanner text={describeSignInError(signInError, t)} />}
      {!signInError && expiredUsername && (
        <Banner role="alert" hue="blue" icon="time-outline" text={t('signIn.sessionExpired')} />
      )}
      <TextField
        control={control}
        name="username"
        label={t('signIn.username')}
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('signIn.password')}
        icon="lock-closed-outline"
        autoCapitalize="none"
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
        accessory={
          <Touchable
            aria-label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            className="size-11 items-center justify-center rounded-xl"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          >
            <Icon name={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'} />
          </Touchable>
        }
      />
      {tokenStorage.offersTemporarySession && (
        <Controller
          control={control}
          name="isPersistent"
          render={({ field }) => (
            <PersistenceCheckbox isChecked={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <Button label={t('signIn.submit')} isBusy={formState.isSubmitting} onPress={submitForm} />
    </Card>
  );
}
