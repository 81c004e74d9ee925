import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../contexts/ConfirmationContext';

/** Asks before any navigation removes the calling screen while `isDirty` is true. */
export function useUnsavedEditsGuard(isDirty: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty, ({ data }) =>
    requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
