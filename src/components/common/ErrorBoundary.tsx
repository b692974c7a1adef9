import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface FailureStateProps {
  kind: 'crash' | 'unreadable';
  onRetry: () => void;
}

export const FailureState = ({ kind, onRetry }: FailureStateProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="book-alert-outline"
      title={t(`common.${kind}.title`)}
      text={t(`common.${kind}.text`)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
};

export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    return this.state.hasCrashed ? (
      <FailureState
        kind="crash"
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
