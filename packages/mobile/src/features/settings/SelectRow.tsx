import { useState, type ReactElement } from 'react';

import { ListRow, OptionRow, Sheet, type IconSource, type SelectOption } from '../../ui';

interface SelectRowProps<Value> {
  icon: IconSource;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option, and opens a sheet with all of them. */
export function SelectRow<Value extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            isSelected={option === selectedOption}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Sheet>
    </>
  );
}
