import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppearance } from '../context/appearance';
import { useReducedMotion } from '../context/useReducedMotion';

// Puts Home under a deep link, so that Back always has a destination.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactElement {
  const { palette } = useAppearance();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        contentStyle: { backgroundColor: palette.page },
      }}
    >
      <Stack.Screen name="index" />
      {/* A finger that slides off a key must not discard the entry. */}
      <Stack.Screen name="log" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
