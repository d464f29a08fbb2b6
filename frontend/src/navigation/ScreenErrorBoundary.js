import { Component } from 'react';
import { EmptyState, Screen } from '../components/index.js';

/** Confines a rendering error to its screen, so that the other surveys stay within reach. */
export class ScreenErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <Screen title="Quartermean">
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message={`What you entered is kept. (${this.state.error.message})`}
          action={{ label: 'Try again', onPress: () => this.setState({ error: null }) }}
        />
      </Screen>
    );
  }
}
