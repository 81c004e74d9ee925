import { Icon } from './Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="check-circle" color="primary" size={24} />
  ) : (
    <Icon name="radiobox-blank" size={24} />
  );
}
