import { t } from 'i18next';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { StateView } from './StateView';

type Props = { onError: (error: Error) => void; children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashView({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={useStyles().page}>
      <StateView
        icon={TriangleAlert}
        tone="danger"
        title={t('common.states.crashed.title')}
        message={t('common.states.crashed.message')}
        action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
