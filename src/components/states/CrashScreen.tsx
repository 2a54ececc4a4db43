import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../../contexts/ThemeContext';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        illustration="cloud"
        title="Something went wrong"
        message="Fanlight hit a problem. Your saved work is safe."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
}));
