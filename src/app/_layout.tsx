import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppearance } from '../context/appearance';
import { useReducedMotion } from '../context/useReducedMotion';
import { ScreenPreloader } from '../screens/ScreenPreloader';
import { DeletionOverlay } from '../screens/settings/deletion/DeletionOverlay';

// Puts Home under a deep link, so that Back always has a destination.
export const unstable_settings = { anchor: 'index' };

// These hold a draft. On iOS, a finger that slides off a key would otherwise swipe back.
const DRAFT_ROUTES = ['log', 'reading/[id]', 'target-editor', 'import', 'patient'];

export default function RootLayout(): ReactElement {
  const { palette } = useAppearance();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          animation,
          contentStyle: { backgroundColor: palette.page },
        }}
      >
        <Stack.Screen name="index" />
        {DRAFT_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ gestureEnabled: false }} />
        ))}
      </Stack>
      <ScreenPreloader />
      <DeletionOverlay />
    </>
  );
}
