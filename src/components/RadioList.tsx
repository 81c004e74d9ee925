import type { IconName } from '../constants/icons';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { RadioIndicator } from './RadioIndicator';
import { Touchable } from './Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface RadioGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          accessibilityHint={option.detail}
          onPress={() => onChange(option.value)}
        >
          <ListRow
            title={option.label}
            detail={option.detail}
            icon={option.icon}
            accessory={<RadioIndicator isSelected={option.value === value} />}
          />
        </Touchable>
      ))}
    </ListGroup>
  );
}
