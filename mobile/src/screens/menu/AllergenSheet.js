import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { CardList } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { findAllergenName } from '../../domain/menu';
import { useSchool } from '../../hooks/use-school';
import { useTranslation } from '../../hooks/use-translation';
import { AllergenCode } from './DishRow';

/** Names the allergens of `sheet.value.dish`, or shows the school's whole legend when there is no dish. */
export function AllergenSheet({ sheet }) {
  const { t } = useTranslation();
  const legend = useSchool().allergens;
  if (!sheet.value) return null;

  const { dish } = sheet.value;
  const codes = dish?.allergens ?? Object.keys(legend);
  const emptyKey = dish ? 'menu.noAllergenData' : 'menu.noLegend';
  return (
    <Sheet
      isOpen={sheet.isOpen}
      title={t('menu.allergens')}
      subtitle={dish?.name}
      onClose={sheet.closeSheet}
    >
      {codes.length > 0 && (
        <CardList>
          {codes.map((code) => {
            const name = findAllergenName(code, legend);
            return (
              <View
                key={code}
                accessible
                className="min-h-11 flex-row flex-wrap items-center gap-x-3 px-3.5 py-2.5"
              >
                <AllergenCode code={code} />
                <Text
                  className={
                    name ? 'shrink font-medium text-[15px]' : 'shrink text-foreground-muted'
                  }
                >
                  {name ?? t('menu.unknownAllergen')}
                </Text>
              </View>
            );
          })}
        </CardList>
      )}
      <Banner
        hue="slate"
        icon="information-circle-outline"
        text={t(codes.length > 0 ? 'menu.allergenNote' : emptyKey)}
      />
    </Sheet>
  );
}
