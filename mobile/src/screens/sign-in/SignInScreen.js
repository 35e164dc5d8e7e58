import { useEffect } from 'react';
import { KeyboardAvoidingView, Linking, Platform, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { ScreenFrame } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApp } from '../../hooks/use-app';
import { useLegalLinks, useSchool } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { SignInForm } from './SignInForm';

function FooterLink({ text, role, onPress }) {
  return (
    <Touchable role={role} className="min-h-11 justify-center px-2.5" onPress={onPress}>
      <Text className="font-medium text-sm text-primary-text">{text}</Text>
    </Touchable>
  );
}

export function SignInScreen() {
  const { t, language } = useTranslation();
  const { school, preferences } = useApp();
  const schoolName = useSchool().name;
  const legalLinks = useLegalLinks();
  const otherLanguage = language === 'de' ? 'en' : 'de';

  useEffect(() => {
    school.refreshData();
  }, [school]);

  return (
    <ScreenFrame pageTitle={t('signIn.submit')}>
      {/* On iOS the scroll view avoids the keyboard itself, and reveals the focused field. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        className="flex-1"
      >
        <ScrollContent reachesBottomEdge className="max-w-md gap-0 px-5 pb-2">
          <View className="grow justify-center gap-4 py-4">
            <View className="items-center pb-2">
              <Logo size={76} />
              <Text
                role="heading"
                aria-level={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                className="mt-4 font-bold text-3xl tracking-[-0.6px]"
              >
                Freistunde
              </Text>
              <Text className="mt-1 text-center text-[15px] text-foreground-secondary">
                {t('signIn.tagline')}
              </Text>
            </View>
            <SignInForm />
            <View className="flex-row gap-2.5 px-2">
              <Icon name="school-outline" size={18} />
              <Text className="flex-1 leading-[19px] text-foreground-muted">
                {t('signIn.credentialsNote')}
              </Text>
            </View>
          </View>
          <Text className="min-h-4 text-center text-sm text-foreground-muted">{schoolName}</Text>
          <View className="flex-row flex-wrap justify-center">
            <FooterLink
              text={t(`languages.${otherLanguage}`)}
              onPress={() => preferences.getState().setLanguage(otherLanguage)}
            />
            {legalLinks.map(({ title, url }) => (
              <FooterLink
                key={title}
                role="link"
                text={title}
                onPress={() => Linking.openURL(url)}
              />
            ))}
          </View>
        </ScrollContent>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
