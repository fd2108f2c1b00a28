import House from 'lucide-react-native/icons/house';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Body, Button, Message, Screen } from './ui';

interface Props {
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

/** The store and the queue live above this boundary, so a broken screen costs no work. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) {
      return this.props.children;
    }
    return (
      <Screen
        dock={
          <Button
            icon={House}
            title="Back to Home"
            onPress={() => this.setState({ crashed: false })}
          />
        }
      >
        <Body>
          <Message
            icon={TriangleAlert}
            tone="waiting"
            title="Something went wrong"
            text="Your drafts and signed reports are safe on this phone."
          />
        </Body>
      </Screen>
    );
  }
}
