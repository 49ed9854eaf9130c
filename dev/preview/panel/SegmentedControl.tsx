interface SegmentedControlProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const options = Object.keys(optionLabels) as Value[];
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {options.map(option => (
          <label key={option}>
            <input
              type="radio"
              name={label}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {optionLabels[option]}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
