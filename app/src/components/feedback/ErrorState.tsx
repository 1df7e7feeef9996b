import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorCode, isApiError } from '../../api/errors';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { getErrorMessage } from './useErrorToast';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const { connectivityMonitor } = useServices();

  function retryRequest() {
    connectivityMonitor.checkConnection();
    onRetry();
  }

  const retryButton = (
    <Button label={t('common.retry')} variant="solid" isCompact onPress={retryRequest} />
  );

  switch (getErrorCode(error)) {
    case 'not_found':
      return (
        <EmptyState
          icon={EyeOff}
          tone="neutral"
          title={t('common.unavailable.title')}
          message={t('common.unavailable.message')}
          isCompact={isCompact}
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          tone="info"
          title={t('common.offline.title')}
          message={t('common.offline.message')}
          isCompact={isCompact}
        >
          {retryButton}
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          icon={CloudAlert}
          tone="danger"
          title={t('common.loadFailed')}
          message={isApiError(error) ? getErrorMessage(error, t) : t('common.serverError')}
          isCompact={isCompact}
        >
          {retryButton}
        </EmptyState>
      );
  }
}
