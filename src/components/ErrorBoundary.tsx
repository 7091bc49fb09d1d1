import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { StatusView } from './StatusView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crash during rendering with an offer to remount `children`. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="flex-1 bg-ground">
        <StatusView
          icon={CircleAlert}
          title="Something went wrong"
          message="Your history and settings are safe."
        >
          <Button label="Go to Home" onPress={() => this.setState({ hasError: false })} />
        </StatusView>
      </View>
    );
  }
}
