import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { layoutStyles } from '../../components/layoutStyles';
import { Spinner } from '../../components/Spinner';
import { StackScreen } from '../../components/StackScreen';

/** A normal launch ends before this delay, so that it shows no spinner. */
const SPINNER_ANIMATION = FadeIn.delay(400);

export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen hasHeader={false}>
      <Animated.View entering={SPINNER_ANIMATION} style={layoutStyles.centered}>
        <Spinner size="large" aria-label={t('launch.loading')} />
      </Animated.View>
    </StackScreen>
  );
}
