import { useState } from 'react';
import { useAppDispatch } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { deleteAccount, signOut } from '../../store/sync/account-thunks';
import { ActionButton } from '../ui/ActionButton';
import { Dialog } from '../ui/Dialog';

export function AccountButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'options' | 'delete' | null>(null);
  const dialogs = {
    options: {
      title: t('sync.account'),
      body: t('sync.accountBody'),
      confirm: { label: t('sync.signOut'), onPress: () => dispatch(signOut()) },
      children: (
        <ActionButton
          variant="danger"
          icon="trash-outline"
          label={t('sync.delete')}
          onPress={() => setStep('delete')}
        />
      ),
    },
    delete: {
      title: t('sync.deleteTitle'),
      body: t('sync.deleteBody'),
      confirm: {
        label: t('sync.delete'),
        variant: 'danger' as const,
        onPress: () => dispatch(deleteAccount()),
      },
    },
  };
  return (
    <>
      <ActionButton
        variant="outline"
        label={t('sync.account')}
        className="grow"
        onPress={() => setStep('options')}
      />
      {step && <Dialog {...dialogs[step]} onClose={() => setStep(null)} />}
    </>
  );
}
