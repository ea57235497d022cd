import type { ReactElement } from 'react';

interface OptionButtonsProps<Option> {
  title: string;
  options: readonly Option[];
  value?: Option;
  onSelect: (option: Option) => void;
}

export function OptionButtons<Option extends string>({
  title,
  options,
  value,
  onSelect,
}: OptionButtonsProps<Option>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {options.map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onSelect(option)}>
          {option}
        </button>
      ))}
    </section>
  );
}
