import { router } from 'expo-router';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CardList } from '../../components/Card';
import { LinkRow, SectionLabel, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SignOutButton } from '../../components/SignOutButton';
import { getTopicNames } from '../../domain/profile';
import { useAccount, useApp, useProfile } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS } from '../../store/preferences.store';
import { ChoiceRow } from './ChoiceRow';
import { PermissionNote } from './PermissionNote';

function ClassSettings() {
  const { t } = useTranslation();
  const topicNames = getTopicNames(useProfile());
  const hiddenCount = useStore(useAccount().courses, (state) => state.hiddenCourses.length);
  return (
    <CardList>
      <LinkRow
        icon="people"
        hue="blue"
        title={t('settings.changeClass')}
        value={topicNames.join(', ')}
        onPress={() => router.push('/class-setup')}
      />
      <LinkRow
        icon="funnel"
        hue="violet"
        title={t('courses.title')}
        value={t('courses.hiddenCourseCount', { count: hiddenCount })}
        onPress={() => router.push('/courses')}
      />
    </CardList>
  );
}

function NotificationSettings() {
  const { t } = useTranslation();
  const { notifyEnabled, quietHours, changeProfile } = useProfile();
  return (
    <CardList>
      <SwitchRow
        icon="notifications"
        hue="amber"
        title={t('settings.notifications')}
        isOn={notifyEnabled}
        onChange={(isOn) => changeProfile({ notifyEnabled: isOn })}
      />
      <View>
        <SwitchRow
          icon="moon"
          hue="slate"
          title={t('settings.quietHours')}
          hint={t('settings.quietHoursHint')}
          isOn={quietHours}
          onChange={(isOn) => changeProfile({ quietHours: isOn })}
        />
        <PermissionNote />
      </View>
    </CardList>
  );
}

function AppSettings() {
  const { t } = useTranslation();
  const { language, appearance, setLanguage, setAppearance } = useStore(useApp().preferences);
  return (
    <CardList>
      <ChoiceRow
        icon="language"
        hue="sky"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        getLabel={(option) => t(`languages.${option}`)}
        onChange={setLanguage}
      />
      <ChoiceRow
        icon="contrast"
        hue="teal"
        title={t('settings.appearance')}
        options={APPEARANCE_OPTIONS}
        value={appearance}
        getLabel={(option) => t(`appearances.${option}`)}
        onChange={setAppearance}
      />
      <LinkRow
        icon="information-circle"
        hue="slate"
        title={t('settings.about')}
        onPress={() => router.push('/about')}
      />
    </CardList>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { username } = useAccount();
  return (
    <Screen title={t('tabs.settings')} subtitle={t('settings.signedInAs', { username })}>
      <ScrollContent>
        <ClassSettings />
        <SectionLabel text={t('settings.alertSection')} />
        <NotificationSettings />
        <SectionLabel text={t('settings.appSection')} />
        <AppSettings />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
