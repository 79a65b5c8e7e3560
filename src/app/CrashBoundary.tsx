import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CrashReporter} from '@/di';
import {EmptyState} from '@/shared/design-system';

function CrashScreen({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="car-wrench"
      tone="orange"
      title={t('crash.title')}
      body={t('crash.body')}
      action={{label: t('crash.restart'), onPress: onRestart}}
    />
  );
}

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, {hasCrashed: boolean}> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): {hasCrashed: boolean} {
    return {hasCrashed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error, 'render');
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRestart={() => this.setState({hasCrashed: false})} />
    ) : (
      this.props.children
    );
  }
}
