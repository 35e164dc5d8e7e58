import { ResourcePlaceholder } from '../../components/ResourceState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SignOutButton } from '../../components/SignOutButton';
import { needsClassSetup } from '../../domain/profile';
import { useAccount, useProfile } from '../../hooks/use-app';
import { useResource } from '../../hooks/use-resource';
import { useTranslation } from '../../hooks/use-translation';
import { ClassGridSkeleton } from './ClassGrid';
import { ClassSetupForm } from './ClassSetupForm';

export function ClassSetupScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const classes = useResource(account.classes);
  const isRequired = needsClassSetup(useProfile(), classes.data);

  return (
    <Screen
      title={t('classSetup.title')}
      subtitle={t('classSetup.subtitle')}
      backRoute={isRequired ? undefined : '/settings'}
      action={isRequired && <SignOutButton isCompact />}
    >
      {classes.data ? (
        <ClassSetupForm classes={classes.data} />
      ) : (
        <ScrollContent reachesBottomEdge>
          <ResourcePlaceholder
            resource={classes}
            skeleton={<ClassGridSkeleton />}
            onRetry={account.refreshAll}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
