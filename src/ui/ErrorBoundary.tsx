import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslator } from '../i18n/translator';
import { Button } from './Button';
import { MessageScreen } from './MessageScreen';

function ErrorScreen({
  onRetry,
  isHeaderless,
}: {
  onRetry: () => void;
  isHeaderless: boolean;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <MessageScreen
      icon="circle-alert"
      title={t('startup.errorTitle')}
      message={t('startup.errorMessage')}
      isHeaderless={isHeaderless}
      footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}
    />
  );
}

/** Offers a retry after a rendering error. The store lives outside the React tree, so no data is affected. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ isHeaderless: boolean }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        isHeaderless={this.props.isHeaderless}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
