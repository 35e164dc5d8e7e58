import { Linking, View } from 'react-native';
import { version } from '../../../package.json';
import { CardList } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { LinkRow, SectionLabel } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLegalLinks, useSchool } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';

function ExternalLinkList({ label, links }) {
  if (links.length === 0) return null;
  return (
    <>
      <SectionLabel text={label} />
      <CardList>
        {links.map(({ url, ...content }) => (
          <LinkRow
            key={content.title}
            role="link"
            trailingIcon="open-outline"
            {...content}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </CardList>
    </>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const schoolName = useSchool().name;
  const legalLinks = useLegalLinks();
  const credits = [
    {
      icon: 'shapes',
      hue: 'blue',
      title: 'Ionicons',
      hint: t('about.iconCredit'),
      url: 'https://ionic.io/ionicons',
    },
    {
      icon: 'text',
      hue: 'violet',
      title: 'Inter',
      hint: t('about.fontCredit'),
      url: 'https://rsms.me/inter/',
    },
  ];

  return (
    <Screen title={t('about.title')} backRoute="/settings">
      <ScrollContent reachesBottomEdge>
        <View className="items-center gap-1 py-5">
          <Logo size={76} />
          <Text className="mt-3 font-bold text-xl">Freistunde</Text>
          <Text className="text-foreground-muted">{t('about.version', { version })}</Text>
        </View>
        <ExternalLinkList label={schoolName} links={legalLinks} />
        <ExternalLinkList label={t('about.credits')} links={credits} />
      </ScrollContent>
    </Screen>
  );
}
