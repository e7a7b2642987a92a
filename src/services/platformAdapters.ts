import type { ComponentType } from 'react';
import type { CoreAdapters, LifecycleAdapters, RegionSettings } from './adapters';
import type { ReportExporter } from './reportExporter';

export interface DatePickerProps {
  label: string;
  dateMs: number;
  maxDateMs: number;
  onChange: (dateMs: number) => void;
  /** Called by a picker that closes itself. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

/** Everything that an entry point hands in from outside the app. */
export interface PlatformAdapters extends CoreAdapters, LifecycleAdapters {
  getRegionSettings: () => RegionSettings;
  getScreenSize: () => { width: number; height: number };
  useSystemTextScale: () => number;
  /** Reports a typed character, or "Backspace", "Enter" or "Escape", while mounted. */
  useHardwareKeys: (listener: (key: string) => void) => void;
  playKeyHaptic: () => void;
  reportExporter: ReportExporter;
  DatePicker: ComponentType<DatePickerProps>;
}
