import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { matchLocation } from '../../state/actions/match-location.ts';
import { locationStatusAtom } from '../../state/atoms/cities.ts';
import { LOCATING } from '../../text/location.ts';
import { WELCOME_TEXT } from '../../text/welcome.ts';
import { Button } from '../../ui/controls/button.tsx';
import { WelcomeIllustration } from '../../ui/graphics/welcome-illustration.tsx';
import { Text } from '../../ui/text.tsx';
import { sizes, spacing } from '../../ui/tokens.ts';
import { useApp } from '../shell/app-provider.tsx';

export function WelcomeScreen(): ReactNode {
  const app = useApp();
  const isLocating = useAtomValue(locationStatusAtom) === 'locating';
  const insets = useSafeAreaInsets();

  // After a match, the guards in RootLayout open Today.
  async function handleUseLocation(): Promise<void> {
    if ((await matchLocation(app)) === 'failed') openCities();
  }

  return (
    <ScrollView
      role="main"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <WelcomeIllustration />
      <View style={styles.panel}>
        <Text variant="welcome" role="heading">
          {WELCOME_TEXT.title}
        </Text>
        <Text color="soft">{WELCOME_TEXT.body}</Text>
        <View style={styles.buttons}>
          <Button
            variant="primary"
            icon="location"
            label={isLocating ? LOCATING : WELCOME_TEXT.useLocation}
            isBusy={isLocating}
            onPress={() => void handleUseLocation()}
          />
          <Button label={WELCOME_TEXT.chooseCity} onPress={openCities} />
        </View>
        <Text variant="caption" color="soft" isCentered>
          {WELCOME_TEXT.privacy}
        </Text>
      </View>
    </ScrollView>
  );
}

function openCities(): void {
  router.navigate('/choose-city');
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingTop: spacing.xs,
  },
  buttons: { gap: spacing.sm, marginTop: spacing.lg, marginBottom: spacing.sm },
});
