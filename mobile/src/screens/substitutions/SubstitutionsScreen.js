import { router } from 'expo-router';
import { EntrySheet } from '../../components/EntrySheet';
import { HeaderButton } from '../../components/HeaderButton';
import {
  ResourceBanner,
  ResourcePlaceholder,
  StaleImportBanner,
  useLastUpdatedText,
} from '../../components/ResourceState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getTopicNames } from '../../domain/profile';
import { useAccount, useProfile } from '../../hooks/use-app';
import { useResource } from '../../hooks/use-resource';
import { useSheet } from '../../hooks/use-sheet';
import { useTranslation } from '../../hooks/use-translation';
import { PermissionPrompt } from './PermissionPrompt';
import { SubstitutionList } from './SubstitutionList';

function ClassButton() {
  const { t } = useTranslation();
  const topicNames = getTopicNames(useProfile());
  const otherCount = topicNames.length - 1;
  return (
    <HeaderButton
      icon="people-outline"
      text={otherCount > 0 ? `${topicNames.at(-1)} +${otherCount}` : topicNames[0]}
      label={`${t('settings.changeClass')}: ${topicNames.join(', ')}`}
      onPress={() => router.push('/class-setup')}
    />
  );
}

export function SubstitutionsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const plan = useResource(account.plan);
  const lastUpdatedText = useLastUpdatedText(plan);
  const entrySheet = useSheet();

  return (
    <Screen
      title={t('tabs.substitutions')}
      subtitle={lastUpdatedText}
      action={<ClassButton />}
      onRefresh={account.refreshAll}
    >
      <ScrollContent onRefresh={account.refreshAll}>
        <ResourceBanner resource={plan} />
        <StaleImportBanner resource={plan} />
        <PermissionPrompt />
        {plan.data ? (
          <SubstitutionList plan={plan} onEntryPress={entrySheet.openSheet} />
        ) : (
          <ResourcePlaceholder resource={plan} onRetry={account.refreshAll} />
        )}
      </ScrollContent>
      <EntrySheet sheet={entrySheet} />
    </Screen>
  );
}
