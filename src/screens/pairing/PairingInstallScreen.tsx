import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CommandBlock } from '../../components/CommandBlock';
import { ListGroup } from '../../components/ListGroup';
import { InstallStep } from '../../components/pairing/InstallStep';
import { PairingLayout } from '../../components/pairing/PairingLayout';
import { StepHeading } from '../../components/pairing/StepHeading';
import { useAppDispatch } from '../../hooks/redux';
import { useLinkUrl } from '../../hooks/useLinkUrl';
import type { ScreenProps } from '../../navigation/routes';
import { shareLink } from '../../store/thunks/linkThunks';
import { formatCompanionCommand } from '../../utils/companionCommands';

export function PairingInstallScreen({
  navigation,
  route,
}: ScreenProps<'PairingInstall'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os } = route.params;
  const downloadUrl = useLinkUrl('download');

  return (
    <PairingLayout
      step="install"
      footer={
        <Button
          icon="qrcode-scan"
          label={t('pairing.install.next')}
          onPress={() => navigation.navigate('Pairing', route.params)}
        />
      }
    >
      <StepHeading
        title={t('pairing.install.title', { os: t(`common.os.${os}`) })}
        message={t('pairing.install.message')}
      />
      <ListGroup>
        <InstallStep
          stepNumber={1}
          title={t('pairing.install.download.title')}
          detail={
            downloadUrl === undefined
              ? t('pairing.install.download.detail')
              : t('pairing.install.download.detailWithUrl', {
                  url: downloadUrl.replace('https://', ''),
                })
          }
          action={{
            label: t('pairing.install.download.action'),
            onPress: () => dispatch(shareLink('download')),
          }}
        />
        <InstallStep
          stepNumber={2}
          title={t('pairing.install.guide.title')}
          detail={t(`pairing.install.guide.${os}`)}
        />
        <InstallStep
          stepNumber={3}
          title={t('pairing.install.pair.title')}
          detail={t(
            os === 'windows'
              ? 'pairing.install.pair.windowsDetail'
              : 'pairing.install.pair.detail',
          )}
        >
          <CommandBlock command={formatCompanionCommand(os, 'pair')} />
        </InstallStep>
      </ListGroup>
    </PairingLayout>
  );
}
