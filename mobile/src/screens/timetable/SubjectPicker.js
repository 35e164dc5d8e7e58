import { useId, useRef, useState } from 'react';
import { Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCSSVariable } from 'uniwind';
import { Icon } from '../../components/Icon';
import { COMPACT_FONT_SCALE, Text } from '../../components/Text';
import { InputBox } from '../../components/TextField';
import { useTimetable } from '../../hooks/use-app';
import { useSubjectCatalog } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { useThemeColor } from '../../theme/use-theme-color';
import { CUSTOM_OPTION_KEY, getSubjectOptions } from './subject-options';

// Moves the website's focus ring from the dropdown's inner trigger to the whole field.
const FOCUS_RING_CLASS_NAME = 'web:focus-within:ring-2 web:ring-primary-text web:**:outline-none!';

function HueDot({ hue }) {
  if (!hue) return <Icon name="create-outline" size={16} />;
  return <View className={`mx-0.5 size-3 rounded bg-${hue}-solid`} />;
}

function renderOption({ hue, label }) {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 px-4 py-2">
      <HueDot hue={hue} />
      <Text className="flex-1 text-base">{label}</Text>
    </View>
  );
}

/** The dropdown takes style objects only. Its list sits at the top, where no keyboard covers it. */
function useDropdownStyles() {
  const { width, height } = useWindowDimensions();
  const listWidth = Math.min(width - 32, 480);
  const textStyle = {
    fontFamily: useCSSVariable('--font-normal'),
    fontSize: 16,
    marginHorizontal: 10,
  };
  return {
    style: { minHeight: 46, justifyContent: 'center', paddingHorizontal: 12 },
    selectedTextStyle: { ...textStyle, color: useThemeColor('foreground') },
    placeholderStyle: { ...textStyle, marginLeft: 2, color: useThemeColor('foreground-muted') },
    activeColor: useThemeColor('blue-tint'),
    backgroundColor: `${useThemeColor('scrim')}80`,
    containerStyle: {
      position: 'absolute',
      top: useSafeAreaInsets().top + (width > listWidth + 32 ? height / 6 : 16),
      width: listWidth,
      maxHeight: height * 0.52,
      overflow: 'hidden',
      borderRadius: 20,
      borderColor: useThemeColor('border'),
      backgroundColor: useThemeColor('surface'),
    },
  };
}

/** Calls `onChange` with `{ subjectId, customSubject }`, one of which is null. */
export function SubjectPicker({ subjectId, customSubject, isInvalid, onChange }) {
  const { t } = useTranslation();
  const catalog = useSubjectCatalog();
  const { lessons } = useTimetable();
  const listId = useId();
  const dropdownRef = useRef(null);
  const searchInputRef = useRef(null);
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const styles = useDropdownStyles();

  const options = getSubjectOptions({ catalog, lessons, query, t });
  const selectedKey = customSubject === null ? subjectId : CUSTOM_OPTION_KEY;
  const selectedOption = options.find(({ key }) => key === selectedKey);

  /** Runs once the list's modal is open; `autoFocus` comes before that and loses the focus to it. */
  function prepareList() {
    const searchInput = searchInputRef.current;
    searchInput?.focus();
    // The dropdown passes no props to its modal, which the website needs to have a name.
    if (Platform.OS === 'web')
      searchInput?.closest('[aria-modal]').setAttribute('aria-label', t('editor.pickSubject'));
  }

  function closeList() {
    setIsExpanded(false);
    setQuery('');
  }

  function selectFirstOption() {
    onChange(options[0].subject);
    dropdownRef.current.close();
  }

  // The dropdown's own trigger has no role, so this wrapper supplies it.
  return (
    <Pressable
      role="combobox"
      tabIndex={-1}
      aria-label={t('entry.subject')}
      aria-expanded={isExpanded}
      aria-controls={listId}
      accessibilityValue={{ text: selectedOption?.label }}
      className={`rounded-xl border bg-surface active:opacity-60 ${FOCUS_RING_CLASS_NAME} ${isInvalid ? 'border-red-text' : 'border-border'}`}
      onPress={() => dropdownRef.current.open()}
    >
      <Dropdown
        ref={dropdownRef}
        {...styles}
        mode="modal"
        search
        inverted={false}
        autoScroll={false}
        accessibilityLabel={selectedOption?.label ?? t('editor.pickSubject')}
        flatListProps={{
          id: listId,
          accessibilityLabel: undefined,
          initialNumToRender: options.length,
        }}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE }}
        data={options}
        labelField="label"
        valueField="key"
        value={selectedKey}
        placeholder={t('editor.pickSubject')}
        renderItem={renderOption}
        renderLeftIcon={() => selectedOption && <HueDot hue={selectedOption.hue} />}
        renderRightIcon={() => <Icon name="chevron-down" size={18} />}
        renderInputSearch={() => (
          <View className="p-3" onLayout={prepareList}>
            <InputBox
              ref={searchInputRef}
              icon="search"
              aria-label={t('editor.searchSubject')}
              placeholder={t('editor.searchSubject')}
              value={query}
              returnKeyType="done"
              onChangeText={setQuery}
              onSubmitEditing={query ? selectFirstOption : undefined}
            />
          </View>
        )}
        onFocus={() => setIsExpanded(true)}
        onBlur={closeList}
        onChange={({ subject }) => onChange(subject)}
      />
    </Pressable>
  );
}
