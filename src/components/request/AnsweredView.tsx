import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAutoDismissSheet } from '../../hooks/useAutoDismissSheet';
import { useHaptic } from '../../hooks/useHaptic';
import { useRequestTitle } from '../../hooks/useRequestTitle';
import { IconBadge } from '../IconBadge';
import { SuccessMark } from '../illustrations/SuccessMark';
import { StatusMessage } from '../StatusMessage';
import { DismissButton } from './DismissButton';
import type { RequestViewProps } from './requestViewProps';
import { SheetLayout } from './SheetLayout';

export function AnsweredView({
  request,
  device,
  result,
}: RequestViewProps & { result: 'approved' | 'denied' }) {
  const { t } = useTranslation();
  const requestTitle = useRequestTitle(request);
  const isApproved = result === 'approved';
  useHaptic(isApproved ? 'success' : 'warning');
  useAutoDismissSheet();

  return (
    <SheetLayout footer={<DismissButton label={t('common.done')} />}>
      <View style={styles.result}>
        <StatusMessage
          graphic={
            isApproved ? (
              <SuccessMark />
            ) : (
              <IconBadge size="hero" tone="danger" icon="close" />
            )
          }
          title={t(`request.results.${result}`)}
          message={`${device.name} · ${requestTitle}`}
        />
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({ result: { paddingVertical: SPACING.gap } });
