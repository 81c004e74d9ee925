import type { ConnectionMode } from '@unlatch/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { RequestDetails } from '../../types/unlockRequest';
import { formatInertText } from '../../utils/inertText';
import { AppText } from '../AppText';
import { IconLabel } from '../IconLabel';
import { ListGroup } from '../ListGroup';
import { CommandText } from './CommandText';

interface RequestDetailsCardProps {
  channel: ConnectionMode;
  details: RequestDetails;
  sshHostLabel: string | undefined;
}

export function RequestDetailsCard({
  channel,
  details,
  sshHostLabel,
}: RequestDetailsCardProps) {
  const { t } = useTranslation();
  const { remoteHost, command, host, user } = details;
  return (
    <ListGroup>
      {/* The origin is first, so that a long command cannot push it out of view. */}
      {remoteHost !== undefined && (
        <View accessible style={styles.row}>
          <IconLabel icon="earth" tone="warning">
            {t('request.remoteOrigin')}
          </IconLabel>
          <AppText variant="code">{formatInertText(remoteHost)}</AppText>
        </View>
      )}
      {host !== undefined && (
        <View accessible style={styles.row}>
          <LabelledValue label={t('request.host')} value={sshHostLabel} />
          <AppText variant="code">{formatInertText(host)}</AppText>
        </View>
      )}
      {command !== undefined && (
        <View style={styles.row}>
          <LabelledValue label={t('request.command')} />
          <CommandText command={command} />
        </View>
      )}
      <View accessible style={styles.row}>
        <LabelledValue
          label={t('request.account')}
          value={formatInertText(user)}
        />
      </View>
      <View accessible style={styles.row}>
        <LabelledValue
          label={t('common.connection')}
          value={t(`request.channel.${channel}`)}
        />
      </View>
    </ListGroup>
  );
}

function LabelledValue({ label, value }: { label: string; value?: string }) {
  return (
    <View style={styles.labelledValue}>
      <AppText variant="detail" color="muted">
        {label}
      </AppText>
      {value !== undefined && <AppText variant="label">{value}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.tiny, paddingVertical: 13 },
  labelledValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
