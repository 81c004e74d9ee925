import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { shareCrashReports } from '../../store/thunks/crashThunks';
import { openLink } from '../../store/thunks/linkThunks';
import { ButtonRow } from '../ButtonRow';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { SwitchRow } from '../SwitchRow';

export function PrivacySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areCrashReportsOn = useAppSelector(
    state => state.settings.crashReports,
  );
  const crashReportCount = useAppSelector(state => state.crashReports.length);
  return (
    <Section title={t('settings.sections.privacy')}>
      <ListGroup>
        <SwitchRow
          icon="bug-outline"
          title={t('settings.crashReports.title')}
          detail={t('settings.crashReports.detail')}
          value={areCrashReportsOn}
          onChange={crashReports => dispatch(settingsChanged({ crashReports }))}
        />
        {crashReportCount > 0 && (
          <ButtonRow
            icon="export-variant"
            title={t('settings.crashReports.share')}
            detail={t('settings.crashReports.count', {
              count: crashReportCount,
            })}
            onPress={() => dispatch(shareCrashReports())}
          />
        )}
        <ButtonRow
          icon="shield-lock-outline"
          title={t('settings.privacyPolicy')}
          trailingIcon="open-in-new"
          onPress={() => dispatch(openLink('privacy'))}
        />
        <ButtonRow
          icon="file-document-outline"
          title={t('settings.terms')}
          trailingIcon="open-in-new"
          onPress={() => dispatch(openLink('terms'))}
        />
      </ListGroup>
    </Section>
  );
}
