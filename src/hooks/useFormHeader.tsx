import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../components/TextButton';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from './useAnnouncement';

interface FormHeaderOptions {
  title: string;
  canSave: boolean;
  /** Confirms a save on a screen that stays open. */
  isSaved?: boolean;
  onSave(): void;
}

/** Shows `title` and a Save button in the navigation header. */
export function useFormHeader({
  title,
  canSave,
  isSaved = false,
  onSave,
}: FormHeaderOptions): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(isSaved ? 'common.saved' : 'common.save');
  useAnnouncement(isSaved ? label : undefined);

  const renderSaveButton = useCallback(
    () => (
      <View style={styles.saveButton}>
        <TextButton
          variant="headerAction"
          label={label}
          isDisabled={!canSave}
          onPress={onSave}
        />
      </View>
    ),
    [canSave, label, onSave],
  );

  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: renderSaveButton });
  }, [navigation, renderSaveButton, title]);
}

const styles = StyleSheet.create({
  saveButton: { paddingHorizontal: SPACING.gap },
});
