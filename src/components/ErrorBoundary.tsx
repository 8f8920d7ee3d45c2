import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import LoadErrorIllustration from '../../assets/illustrations/load_error.svg';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

interface RecoveryScreenProps {
  onRestart: () => void;
}

interface ErrorBoundaryProps {
  children: (hasRestarted: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  hasRestarted: boolean;
}

const RecoveryScreen = ({onRestart}: RecoveryScreenProps) => {
  const {t} = useTranslation();

  return (
    <Screen>
      <EmptyState
        illustration={LoadErrorIllustration}
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button
          label={t('common.crash.restart')}
          icon={faRotateRight}
          onPress={onRestart}
        />
      </EmptyState>
    </Screen>
  );
};

/** Catches rendering errors. The store lives above it, so pending writes keep syncing. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {hasError: false, hasRestarted: false};

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen
        onRestart={() => this.setState({hasError: false, hasRestarted: true})}
      />
    ) : (
      this.props.children(this.state.hasRestarted)
    );
  }
}
