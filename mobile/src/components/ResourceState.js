import { isImportStale } from '../domain/substitutions';
import { useToday } from '../hooks/use-app';
import { useTranslation } from '../hooks/use-translation';
import { Banner, ErrorBanner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

// In this file, `resource` is the result of useResource.

export function useLastUpdatedText(resource) {
  const { t, formatTimestamp } = useTranslation();
  const today = useToday();
  if (resource.fetchedAt === null)
    return t(resource.problem ? 'state.neverUpdated' : 'state.updating');
  return t('state.lastUpdated', { time: formatTimestamp(resource.fetchedAt, today) });
}

/** Says why the cached data may be outdated. */
export function ResourceBanner({ resource }) {
  const { t, formatTimestamp } = useTranslation();
  const today = useToday();
  if (!resource.data || !resource.problem) return null;
  if (resource.problem === 'error') return <ErrorBanner text={t('state.updateFailed')} />;
  const time = formatTimestamp(resource.fetchedAt, today);
  return (
    <Banner
      role="alert"
      hue="amber"
      icon="cloud-offline-outline"
      text={t('state.offline', { time })}
    />
  );
}

/** Says when the server last read the school's plan, if that is long ago. */
export function StaleImportBanner({ resource }) {
  const { t, formatTimestamp } = useTranslation();
  const today = useToday();
  if (!resource.data || !isImportStale(resource.data.importedAt, resource.fetchedAt)) return null;
  const { importedAt } = resource.data;
  const text = importedAt
    ? t('state.staleImport', { time: formatTimestamp(Date.parse(importedAt), today) })
    : t('state.neverImported');
  return <Banner role="alert" hue="amber" icon="warning-outline" text={text} />;
}

/** Stands in for a resource that has no data yet. */
export function ResourcePlaceholder({ resource, onRetry, skeleton = <ListSkeleton /> }) {
  const { t } = useTranslation();
  if (!resource.problem) return skeleton;
  const content =
    resource.problem === 'offline'
      ? {
          icon: 'cloud-offline',
          hue: 'amber',
          title: t('state.offlineTitle'),
          hint: t('state.offlineHint'),
        }
      : { icon: 'alert', hue: 'red', title: t('state.updateFailed'), hint: t('state.errorHint') };
  return (
    <EmptyState {...content}>
      <Button label={t('common.retry')} isBusy={resource.isFetching} onPress={onRetry} />
    </EmptyState>
  );
}
