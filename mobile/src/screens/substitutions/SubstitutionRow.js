import { memo } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { EntrySummary } from '../../components/EntrySummary';
import { ScrollTarget } from '../../components/ScrollContent';
import { KindTag, Tag } from '../../components/Tag';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPeriodRange } from '../../domain/periods';
import { useTranslation } from '../../hooks/use-translation';
import { buildRowLabel, describeEntry, describeKind } from '../../i18n/entry-text';
import { KIND_STYLES } from '../../theme/kinds';

// Leaves room for the day's heading above a row that a notification opened.
const SCROLL_OFFSET = 44;

function PeriodSquare({ entry }) {
  const { hue } = KIND_STYLES[entry.kind];
  const range = formatPeriodRange(entry);
  return (
    <View className={`size-11.5 items-center justify-center rounded-xl bg-${hue}-tint`}>
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={`font-bold text-${hue}-text ${range.length > 3 ? 'text-sm' : 'text-lg'}`}
      >
        {range}
      </Text>
    </View>
  );
}

function NewBadge({ text }) {
  return (
    <View className="rounded-md bg-primary px-1.5 py-0.5">
      <Text className="font-semibold text-2xs text-white">{text}</Text>
    </View>
  );
}

export const SubstitutionRow = memo(function SubstitutionRow(props) {
  const { entry, catalog, isNew, isHidden, isHighlighted, showsClasses, onPress } = props;
  const { t } = useTranslation();
  const description = describeEntry(entry, { catalog, t });
  const classNames = showsClasses ? entry.classIds.join(', ') : null;
  const details = [
    describeKind(entry, t),
    classNames,
    entry.note,
    isNew && t('entry.new'),
    isHidden && t('courses.hidden'),
  ];

  return (
    <ScrollTarget isActive={isHighlighted} offset={SCROLL_OFFSET}>
      <Touchable
        aria-label={buildRowLabel({ periodRange: entry, description, details }, t)}
        className={twMerge(
          'flex-row gap-3 bg-surface px-3.5 py-3',
          isHighlighted && 'bg-blue-tint',
        )}
        onPress={() => onPress(entry)}
      >
        <PeriodSquare entry={entry} />
        <EntrySummary
          description={description}
          isCancelled={entry.kind === 'cancelled'}
          classNames={classNames}
          note={entry.note}
          badge={
            isHidden ? (
              <Tag hue="slate" icon="eye-off" text={t('courses.hidden')} />
            ) : (
              isNew && <NewBadge text={t('entry.new')} />
            )
          }
          tags={<KindTag entry={entry} />}
        />
      </Touchable>
    </ScrollTarget>
  );
});
