import type { IconName } from '../constants/icons';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface ButtonRowProps extends Omit<ListRowProps, 'accessory'> {
  onPress(): void;
  /** Null for a row that acts without navigating. */
  trailingIcon?: IconName | null;
}

export function ButtonRow({
  onPress,
  trailingIcon = 'chevron-right',
  ...rowProps
}: ButtonRowProps) {
  return (
    <Touchable onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        accessory={trailingIcon && <Icon name={trailingIcon} size={20} />}
      />
    </Touchable>
  );
}
