import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';

export function DeleteAllDialog({ onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="trash-outline"
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      onClose={onClose}
    >
      <Button variant="dangerPrimary" label={t('settings.deleteAll.confirm')} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
