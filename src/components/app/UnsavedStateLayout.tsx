import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { saveState } from '../../store/thunks/saveThunks';
import { Banner } from '../Banner';

/** After a failed storage write, shows a warning below `children` until a write succeeds. */
export function UnsavedStateLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasUnsavedState = useAppSelector(state => state.app.hasUnsavedState);

  return (
    <>
      <SafeAreaInsetsContext
        value={hasUnsavedState ? { ...insets, bottom: 0 } : insets}
      >
        {children}
      </SafeAreaInsetsContext>
      {hasUnsavedState && (
        <View
          style={{
            paddingBottom: insets.bottom,
            backgroundColor: tints.danger,
          }}
        >
          <Banner
            tone="danger"
            icon="content-save-alert-outline"
            title={t('launch.unsaved.title')}
            message={t('launch.unsaved.message')}
            action={{
              label: t('common.tryAgain'),
              onPress: () => dispatch(saveState()),
            }}
          />
        </View>
      )}
    </>
  );
}
