import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { useCatalogStore } from '../../src/context/catalogStore';
import { commonAdapters } from '../../src/services/device/commonAdapters';
import type { PlatformAdapters } from '../../src/services/platformAdapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileExchange } from './browserFileExchange';
import { browserReportExporter } from './browserReportExporter';
import { indexedDbStorage } from './indexedDbStorage';
import { useHardwareKeys } from './keyboard';

export const launchParameters = new URLSearchParams(location.search);

/** A browser reports no system text scale, so the URL or the drawer sets one. */
export const useSystemTextScale = create(() => Number(launchParameters.get('fontScale')) || 1);

const uses24HourClock = !new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions().hour12;

// A browser's screen reader chooses its voice by this attribute.
useCatalogStore.subscribe(({ catalog }) => {
  if (catalog) document.documentElement.lang = catalog.language;
});

export const browserAdapters = {
  ...commonAdapters,
  replicaStorage: indexedDbStorage,
  getRegionSettings: () => ({ ...commonAdapters.getRegionSettings(), uses24HourClock }),
  // A browser's Date already follows the system.
  applyTimeZoneChange: () => undefined,
  getScreenSize: () => Dimensions.get('window'),
  useSystemTextScale,
  useHardwareKeys,
  playKeyHaptic: () => undefined,
  reportExporter: browserReportExporter,
  fileExchange: browserFileExchange,
  DatePicker: BrowserDatePicker,
} satisfies Partial<PlatformAdapters>;
