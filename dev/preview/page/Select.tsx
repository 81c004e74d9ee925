interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  /** Maps each value to its label. */
  options: Record<Value, string>;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) {
  return (
    <label className="select">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
