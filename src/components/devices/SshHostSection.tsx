import { useNavigation } from '@react-navigation/native';
import { MAX_SSH_HOST_COUNT } from '@unlatch/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/redux';
import {
  getSshHostStatus,
  selectCanAddSshHost,
  selectSshHosts,
} from '../../store/selectors/deviceSelectors';
import type { Device, SshHost } from '../../types/device';
import {
  formatSshDestination,
  formatSshPasswordCommand,
} from '../../utils/companionCommands';
import { ButtonRow } from '../ButtonRow';
import { CommandBlock } from '../CommandBlock';
import { IconLabel } from '../IconLabel';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';

export function SshHostSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sshHosts = useAppSelector(state => selectSshHosts(state, device.id));
  const canAddHost = useAppSelector(state =>
    selectCanAddSshHost(state, device.id),
  );

  return (
    <Section
      title={t('sshHosts.title')}
      footnote={
        canAddHost
          ? t('sshHosts.explanation')
          : t('sshHosts.limitReached', { limit: MAX_SSH_HOST_COUNT })
      }
    >
      <ListGroup>
        {sshHosts.map(sshHost => (
          <SshHostRow key={sshHost.id} device={device} sshHost={sshHost} />
        ))}
        {canAddHost && (
          <ButtonRow
            icon="plus"
            title={t('sshHosts.add')}
            trailingIcon={null}
            onPress={() =>
              navigation.navigate('SshHost', { deviceId: device.id })
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}

function SshHostRow({ device, sshHost }: { device: Device; sshHost: SshHost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getSshHostStatus(device, sshHost);

  return (
    <>
      <ButtonRow
        icon="server-outline"
        title={sshHost.label}
        detail={formatSshDestination(sshHost)}
        onPress={() =>
          navigation.navigate('SshHost', {
            deviceId: device.id,
            sshHostId: sshHost.id,
          })
        }
      />
      {status === 'syncPending' && (
        <View style={styles.status}>
          <IconLabel icon="sync">{t('sshHosts.status.syncPending')}</IconLabel>
        </View>
      )}
      {status === 'passwordMissing' && (
        <View style={styles.status}>
          <IconLabel icon="lock-alert-outline" tone="warning">
            {t('sshHosts.status.passwordMissing')}
          </IconLabel>
          <CommandBlock command={formatSshPasswordCommand(sshHost)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.small, paddingBottom: 14 },
});
