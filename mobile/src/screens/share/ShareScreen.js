import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { Linking, Platform } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TimetableGrid } from '../../components/TimetableGrid';
import { decodeTimetable } from '../../domain/share-link';
import { getSharePath } from '../../domain/share-path';
import { useApp, useSession } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';
import { ImportButton } from './ImportButton';

// The `scheme` of the Expo config, followed by the first slash of "://".
const APP_LINK_PREFIX = 'freistunde:/';

/** Previews the timetable in a shared link. It is open to signed-out users, since the link is its only source. */
export function ShareScreen() {
  const { t } = useTranslation();
  const fragment = useLocalSearchParams()['#'] ?? '';
  const { school } = useApp();
  const account = useSession((state) => state.account);
  const setPendingShareFragment = useSession((state) => state.setPendingShareFragment);
  const { lessons, error } = useMemo(() => decodeTimetable(fragment), [fragment]);

  useEffect(() => {
    setPendingShareFragment(null);
    // The preview names the school's own subjects and period times.
    school.refreshData();
  }, [setPendingShareFragment, school]);

  const leaveScreen = () => router.dismissTo(account ? '/timetable' : '/sign-in');
  function continueToSignIn() {
    setPendingShareFragment(fragment);
    router.dismissTo('/sign-in');
  }

  return (
    <Screen
      title={t('share.title')}
      subtitle={lessons && t('timetable.lessonCount', { count: lessons.length })}
      action={<HeaderButton icon="close" label={t('common.close')} onPress={leaveScreen} />}
    >
      <ScrollContent className="px-3 pb-2.5">
        {error ? (
          <EmptyState
            icon="unlink"
            hue="red"
            title={t(`share.errors.${error}`)}
            hint={t('share.errorHint')}
          >
            <Button label={t('common.openStart')} onPress={leaveScreen} />
          </EmptyState>
        ) : (
          <TimetableGrid lessons={lessons} />
        )}
      </ScrollContent>
      {lessons && (
        <BottomBar>
          {account ? (
            <ImportButton
              timetable={account.timetable}
              sharedLessons={lessons}
              onImported={leaveScreen}
            />
          ) : (
            <Button label={t('share.signInFirst')} onPress={continueToSignIn} />
          )}
          {Platform.OS === 'web' && (
            <Button
              variant="plain"
              className="min-h-11"
              icon="phone-portrait-outline"
              label={t('share.openInApp')}
              onPress={() => Linking.openURL(APP_LINK_PREFIX + getSharePath(fragment), '_self')}
            />
          )}
        </BottomBar>
      )}
    </Screen>
  );
}
