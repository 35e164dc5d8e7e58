import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { useDevice } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';

/** Explains why no notification can be shown, and how to change that. */
export function PermissionNote() {
  const { t } = useTranslation();
  const permission = useDevice((state) => state.permission);
  const requestPermission = useDevice((state) => state.requestPermission);

  // A website cannot open the browser's settings.
  const deniedNote =
    Platform.OS === 'web'
      ? { text: t('permission.deniedInBrowser') }
      : {
          text: t('permission.denied'),
          action: { label: t('permission.openSettings'), onPress: () => Linking.openSettings() },
        };
  const note = {
    denied: deniedNote,
    unsupported: { text: t('permission.unsupported') },
    undetermined: {
      text: t('permission.undetermined'),
      action: { label: t('permission.allow'), onPress: requestPermission },
    },
  }[permission];

  return note ? (
    <Banner hue="amber" icon="warning-outline" className="mx-3 mb-3" {...note} />
  ) : null;
}
