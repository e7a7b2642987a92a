import { router } from 'expo-router';

export function openLog(): void {
  router.navigate('/log');
}

export function openReading(id: string): void {
  router.navigate({ pathname: '/reading/[id]', params: { id } });
}

/** Pops every screen, so that Back from Home cannot reopen one. */
export function returnHome(): void {
  router.dismissTo('/');
}
