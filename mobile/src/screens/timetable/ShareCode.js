import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { encodeTimetable } from '../../domain/share-link';
import { getSharePath } from '../../domain/share-path';
import { useApp } from '../../hooks/use-app';
import { useTranslation } from '../../hooks/use-translation';
import { shareLink } from '../../services/share.service';

// A longer link needs more than 137 modules a side, which a camera no longer reads off a phone.
const MAX_CODE_LINK_LENGTH = 1732;
const MAX_CODE_SIZE = 300;
const CODE_MARGIN = 80;

export function ShareCode({ lessons }) {
  const { t } = useTranslation();
  const { websiteUrl } = useApp().services;
  const codeSize = Math.min(useWindowDimensions().width - CODE_MARGIN, MAX_CODE_SIZE);
  const [shareResult, setShareResult] = useState(null);
  const link = useMemo(
    () => websiteUrl + getSharePath(encodeTimetable(lessons)),
    [websiteUrl, lessons],
  );

  if (lessons.length === 0) {
    return (
      <EmptyState
        icon="qr-code"
        hue="slate"
        title={t('share.nothingTitle')}
        hint={t('share.nothingHint')}
      />
    );
  }
  return (
    <>
      {link.length <= MAX_CODE_LINK_LENGTH ? (
        <>
          <View
            accessible
            role="img"
            aria-label={t('share.codeLabel')}
            className="self-center rounded-2xl border border-border bg-white p-4"
          >
            <QRCode value={link} size={codeSize} ecl="L" />
          </View>
          <Text className="text-center leading-5 text-foreground-secondary">
            {t('share.scanHint')}
          </Text>
        </>
      ) : (
        <Banner hue="amber" icon="qr-code-outline" text={t('share.tooLargeForCode')} />
      )}
      {shareResult === 'copied' && (
        <Banner role="alert" hue="green" icon="checkmark-circle" text={t('share.copied')} />
      )}
      {shareResult === 'failed' && (
        <>
          <ErrorBanner text={t('share.failed')} />
          <Text selectable className="text-xs text-foreground-secondary">
            {link}
          </Text>
        </>
      )}
      <Button
        icon="share-outline"
        label={t('share.sendLink')}
        onPress={() => shareLink(link).then(setShareResult, () => setShareResult('failed'))}
      />
    </>
  );
}
