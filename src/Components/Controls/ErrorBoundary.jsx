import { Component } from 'react';

import { Screen } from '@/Components/Controls/Screen';
import { ScreenHeader } from '@/Components/Controls/ScreenHeader';
import { StatusView } from '@/Components/Controls/StatusView';

/** Replaces a screen that throws with a recovery view. The stores outside it keep their state. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        {this.props.canGoBack && <ScreenHeader />}
        <StatusView
          icon="alert-triangle"
          message="Something went wrong on this screen."
          detail="Your saved work is safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
