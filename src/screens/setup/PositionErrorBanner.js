import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';

/** Says why the device position could not be used. */
export function PositionErrorBanner({ errorCode }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const message = t(`setup.positionErrors.${errorCode}`);
  useAnnouncement(message);
  const settingsAction = { label: t('tabs.settings'), onPress: () => permissions.openSettings() };
  return (
    <Banner
      icon="location-outline"
      message={message}
      action={errorCode === 'denied' && settingsAction}
    />
  );
}
