import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectIsEntitled } from '../../store/selectors/entitlementSelectors';
import { paywallOpened } from '../../store/slices/appSlice';
import { openSubscriptionManagement } from '../../store/thunks/billingThunks';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAppSelector(state => state.account?.email);
  return (
    <Section title={t('settings.sections.account')}>
      <ListGroup>
        <SubscriptionRow />
        {email === undefined ? (
          <ListRow
            tone="muted"
            icon="account-outline"
            title={t('settings.account.title')}
            detail={t('settings.account.signedOut')}
          />
        ) : (
          <ButtonRow
            icon="account-outline"
            title={t('settings.account.title')}
            detail={email}
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function SubscriptionRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  const isEntitled = useAppSelector(selectIsEntitled);
  const { plan, expiresAt } = useAppSelector(state => state.entitlement);

  if (!isEntitled) {
    return (
      <ButtonRow
        tone="warning"
        icon="star-four-points-outline"
        title={t('settings.plan.none')}
        detail={t('settings.subscription.inactive')}
        onPress={() => dispatch(paywallOpened())}
      />
    );
  }
  return (
    <ButtonRow
      icon="star-four-points-outline"
      title={t(`settings.plan.${plan}`)}
      detail={
        expiresAt === null
          ? t('settings.subscription.active')
          : t('settings.subscription.activeUntil', {
              date: formatDate(expiresAt),
            })
      }
      trailingIcon="open-in-new"
      onPress={() => dispatch(openSubscriptionManagement())}
    >
      <AppText variant="label" color="primary">
        {t('settings.subscription.manage')}
      </AppText>
    </ButtonRow>
  );
}
