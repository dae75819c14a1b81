import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslator } from '../i18n/translator';
import { Button } from './Button';
import { MessageScreen } from './MessageScreen';

type ErrorBoundaryProps = PropsWithChildren<{ renderFallback: (retry: () => void) => ReactNode }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}

/** Offers a retry after a rendering error. The store lives outside the React tree, so no data is affected. */
export function ScreenErrorBoundary({
  isHeaderless,
  children,
}: PropsWithChildren<{ isHeaderless: boolean }>): ReactElement {
  const { t } = useTranslator();
  const renderErrorScreen = (retry: () => void): ReactElement => (
    <MessageScreen
      icon="circle-alert"
      title={t('startup.errorTitle')}
      message={t('startup.errorMessage')}
      isHeaderless={isHeaderless}
      footer={<Button label={t('common.tryAgain')} onPress={retry} />}
    />
  );
  return <ErrorBoundary renderFallback={renderErrorScreen}>{children}</ErrorBoundary>;
}
