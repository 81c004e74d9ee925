import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/redux';
import { deleteAllData } from '../../store/thunks/dataThunks';
import { Banner } from '../Banner';
import { DestructiveRow } from '../DestructiveRow';
import { ListGroup } from '../ListGroup';
import { Section } from '../Section';

const RESULT_APPEARANCES = {
  deleted: { tone: 'success', icon: 'check-circle-outline' },
  failed: { tone: 'danger' },
} as const;

export function DeleteAllDataSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<'deleted' | 'failed' | null>(null);

  async function runDeletion() {
    const isDeleted = await dispatch(deleteAllData());
    setResult(isDeleted ? 'deleted' : 'failed');
  }

  return (
    <Section>
      {result && (
        <Banner
          {...RESULT_APPEARANCES[result]}
          title={t(`settings.deleteAll.${result}.title`)}
          message={t(`settings.deleteAll.${result}.message`)}
          onDismiss={() => setResult(null)}
        />
      )}
      <ListGroup>
        <DestructiveRow
          icon="trash-can-outline"
          label={t('settings.deleteAll.action')}
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={runDeletion}
        />
      </ListGroup>
    </Section>
  );
}
