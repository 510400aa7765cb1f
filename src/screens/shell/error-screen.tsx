import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { clearCache } from '../../state/actions/clear-cache.ts';
import { ERROR_TEXT, TRY_AGAIN } from '../../text/shell.ts';
import { Button } from '../../ui/controls/button.tsx';
import { Screen, useContentStyle } from '../../ui/layout/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { useApp } from './app-provider.tsx';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const app = useApp();
  const contentStyle = useContentStyle(1);
  return (
    <Screen>
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <Text variant="title" role="heading">
          {ERROR_TEXT.title}
        </Text>
        <Text color="soft">{ERROR_TEXT.body}</Text>
        <Button variant="primary" label={TRY_AGAIN} onPress={() => void retry()} />
        <Button label={ERROR_TEXT.clearAndRetry} onPress={() => void clearCache(app).then(retry)} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
