import { router } from 'expo-router';

export function openLog(): void {
  router.navigate('/log');
}

/** Opens Log on the day of an existing reading, asking for the time first. */
export function openLogForSameDay(readingId: string): void {
  router.navigate({ pathname: '/log', params: { sameDayAsId: readingId } });
}

export function openReading(id: string): void {
  router.navigate({ pathname: '/reading/[id]', params: { id } });
}

/** Pops every screen, so that Back from Home cannot reopen one. */
export function returnHome(): void {
  router.dismissTo('/');
}
