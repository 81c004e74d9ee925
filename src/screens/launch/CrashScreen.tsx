import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { layoutStyles } from '../../components/layoutStyles';
import { StackScreen } from '../../components/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';

export function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <StackScreen
      hasHeader={false}
      footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    >
      <View style={layoutStyles.centered}>
        <StatusMessage
          graphic={
            <IconBadge size="hero" tone="warning" icon="alert-outline" />
          }
          title={t('launch.crash.title')}
          message={t('launch.crash.message')}
        />
      </View>
    </StackScreen>
  );
}
