import { Icon, type IconName } from './Icon';

interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'plain';
  disabled?: boolean;
  onClick(): void;
}

export function Button({ label, icon, variant, ...props }: ButtonProps) {
  return (
    <button type="button" className="button" data-variant={variant} {...props}>
      {icon && <Icon name={icon} />}
      {label}
    </button>
  );
}
