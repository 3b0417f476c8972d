import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { createThemedStyles, spacing } from '../../shared/theme';

/** Replaces the root layout after a render error, so it can use none of that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        mood="worried"
        title="Something went wrong"
        message="Sorry about that. Everything you've saved is still there."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
