import {
  useConfirmation,
  type Confirmation,
} from '../contexts/ConfirmationContext';
import { ButtonRow } from './ButtonRow';

/** A row whose action runs only after the confirmation dialog. */
export function DestructiveRow({
  label,
  ...confirmation
}: Confirmation & { label: string }) {
  const requestConfirmation = useConfirmation();
  return (
    <ButtonRow
      tone="danger"
      icon={confirmation.icon}
      title={label}
      trailingIcon={null}
      onPress={() => requestConfirmation(confirmation)}
    />
  );
}
