import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Deferred } from '../../ui/layout/deferred.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { useScreenShown } from '../shell/use-screen-shown.ts';
import { CityPicker } from './city-picker.tsx';

export function CitiesScreen(): ReactNode {
  useScreenShown('cities');
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Deferred>
          <CityPicker />
        </Deferred>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
