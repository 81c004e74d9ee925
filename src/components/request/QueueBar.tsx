import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { selectWaitingCount } from '../../store/selectors/requestSelectors';
import { denyAllRequests } from '../../store/thunks/denialThunks';
import { Pill } from '../Pill';
import { TextButton } from '../TextButton';

/** The count of other pending requests. It is above the buttons, so that a new request does not move them. */
export function QueueBar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const waitingCount = useAppSelector(selectWaitingCount);
  if (waitingCount === 0) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Pill
        tone="primary"
        icon="layers-outline"
        label={t('request.waiting', { count: waitingCount })}
      />
      <TextButton
        tone="danger"
        label={t('request.denyAll')}
        onPress={() => dispatch(denyAllRequests())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.gap,
    marginBottom: -SPACING.tiny,
  },
});
