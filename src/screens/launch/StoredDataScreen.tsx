import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { layoutStyles } from '../../components/layoutStyles';
import { DeleteAllDataSection } from '../../components/settings/DeleteAllDataSection';
import { StackScreen } from '../../components/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppDispatch } from '../../hooks/redux';
import { startApp } from '../../store/thunks/lifecycleThunks';

const PROBLEM_ICONS = {
  unreadableData: 'database-alert-outline',
  newerData: 'update',
} as const;

/** Replaces the app while its stored data cannot be loaded. */
export function StoredDataScreen({
  problem,
}: {
  problem: keyof typeof PROBLEM_ICONS;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <StackScreen
      hasHeader={false}
      footer={
        <>
          <Button
            label={t('common.tryAgain')}
            onPress={() => dispatch(startApp())}
          />
          <DeleteAllDataSection />
        </>
      }
    >
      <View style={layoutStyles.centered}>
        <StatusMessage
          graphic={
            <IconBadge
              size="hero"
              tone="warning"
              icon={PROBLEM_ICONS[problem]}
            />
          }
          title={t(`launch.${problem}.title`)}
          message={t(`launch.${problem}.message`)}
        />
      </View>
    </StackScreen>
  );
}
