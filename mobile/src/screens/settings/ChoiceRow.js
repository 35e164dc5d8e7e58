import { useState } from 'react';
import { CardList } from '../../components/Card';
import { LinkRow, RadioRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';

/** A settings row that picks one of `options` in a sheet. */
export function ChoiceRow({ icon, hue, title, options, value, getLabel, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option) {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <LinkRow
        icon={icon}
        hue={hue}
        title={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <CardList role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <RadioRow
              key={option}
              title={getLabel(option)}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </CardList>
      </Sheet>
    </>
  );
}
