import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DestructiveRow } from '../../components/DestructiveRow';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { CloudErrorBanner } from '../../components/signIn/CloudErrorBanner';
import { StackScreen } from '../../components/StackScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { CloudErrorCode } from '../../services/cloudService';
import { deleteAccount, signOut } from '../../store/thunks/accountThunks';

export function AccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAppSelector(state => state.account);
  const [errorCode, setErrorCode] = useState<CloudErrorCode | null>(null);
  useCloseScreen(!account);

  async function runDeletion() {
    setErrorCode(null);
    const result = await dispatch(deleteAccount());
    if (result !== 'deleted') {
      setErrorCode(result);
    }
  }

  if (!account) {
    return null;
  }
  return (
    <StackScreen>
      <Section footnote={t('settings.account.explanation')}>
        <ListGroup>
          <ListRow
            icon="cloud-check-outline"
            title={account.email}
            detail={t('settings.account.signedIn')}
          />
        </ListGroup>
      </Section>
      {errorCode && <CloudErrorBanner code={errorCode} />}
      <ListGroup>
        <DestructiveRow
          icon="logout"
          label={t('settings.signOut.action')}
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.confirm')}
          onConfirm={() => dispatch(signOut())}
        />
        <DestructiveRow
          icon="account-remove-outline"
          label={t('settings.deleteAccount.action')}
          title={t('settings.deleteAccount.title')}
          message={t('settings.deleteAccount.message')}
          confirmLabel={t('settings.deleteAccount.confirm')}
          onConfirm={runDeletion}
        />
      </ListGroup>
    </StackScreen>
  );
}
