import { MAX_COMMAND_LENGTH } from '@unlatch/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatInertText } from '../../utils/inertText';
import { AppText } from '../AppText';
import { IconLabel } from '../IconLabel';
import { TextButton } from '../TextButton';

const COLLAPSED_LENGTH = 160;
/** The companion cuts one code unit earlier if the limit splits a surrogate pair. */
const MIN_TRUNCATED_LENGTH = MAX_COMMAND_LENGTH - 1;

/** Shows an untrusted command, and marks each part that is not on screen. */
export function CommandText({ command }: { command: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const inertCommand = formatInertText(command);
  const characters = Array.from(inertCommand);
  const isCollapsed = !isExpanded && characters.length > COLLAPSED_LENGTH;

  return (
    <>
      <AppText variant="code" style={styles.command}>
        {isCollapsed
          ? `${characters.slice(0, COLLAPSED_LENGTH).join('')}…`
          : inertCommand}
      </AppText>
      {isCollapsed && (
        <View style={styles.expandButton}>
          <TextButton
            label={t('request.showHidden', {
              count: characters.length - COLLAPSED_LENGTH,
            })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
      {command.length >= MIN_TRUNCATED_LENGTH && (
        <IconLabel icon="alert-outline" tone="warning">
          {t('request.commandTruncated')}
        </IconLabel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  command: { writingDirection: 'ltr' },
  expandButton: { alignItems: 'flex-start', marginVertical: -SPACING.small },
});
