import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';

import { baseApi } from '../../api/baseApi';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../controls/Button';
import { ScreenFrame } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Replaces a tree that failed to render with a screen from which the user can start again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function restartApp() {
    // Cached data that caused the error would cause it again.
    dispatch(baseApi.util.resetApiState());
    onRestart();
  }

  return (
    <ScreenFrame>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.action')} isCompact onPress={restartApp} />
      </EmptyState>
    </ScreenFrame>
  );
}
