import { useState } from 'react';
import { CardList } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { LinkRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useTimetable } from '../../hooks/use-app';
import { useTimetableWrite } from '../../hooks/use-timetable-write';
import { useTranslation } from '../../hooks/use-translation';
import { ShareCode } from './ShareCode';

const TITLE_KEYS = { menu: 'tabs.timetable', share: 'share.action', clear: 'timetable.clearTitle' };

export function TimetableMenu({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { lessons, replaceLessons } = useTimetable();
  const [step, setStep] = useState('menu');
  const { runWrite, hasFailed } = useTimetableWrite(onClose);

  return (
    <Sheet isOpen={isOpen} title={t(TITLE_KEYS[step])} onClose={onClose}>
      {step === 'menu' && (
        <CardList>
          <LinkRow
            icon="qr-code"
            hue="blue"
            title={t('share.action')}
            hint={t('share.actionHint')}
            onPress={() => setStep('share')}
          />
          <LinkRow
            icon="trash"
            hue="red"
            title={t('timetable.clear')}
            onPress={() => setStep('clear')}
          />
        </CardList>
      )}
      {step === 'share' && <ShareCode lessons={lessons} />}
      {step === 'clear' && (
        <Confirmation
          message={t('timetable.clearMessage')}
          confirmLabel={t('timetable.clear')}
          errorText={hasFailed && t('timetable.writeFailed')}
          onConfirm={() => runWrite(() => replaceLessons([]))}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
