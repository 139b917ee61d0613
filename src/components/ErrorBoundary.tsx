import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonText } from '../i18n/common';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useScreenContentStyle } from './Screen';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Fills the window when the app cannot show its navigator. */
export function FailureView({ title, message, onRetry }: FailureViewProps) {
  const contentStyle = useScreenContentStyle();
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={[contentStyle, styles.centered]}>
        <EmptyState motif="brokenTrace" title={title} message={message}>
          <Button label={commonText.tryAgain} icon="rotate-ccw" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </Backdrop>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return <FailureView {...commonText.crash} onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
