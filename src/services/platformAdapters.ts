import type { ComponentType } from 'react';
import type { CoreAdapters, LifecycleAdapters, RegionSettings } from './adapters';
import type { FileExchange } from './fileExchange';
import type { ReportExporter } from './reportExporter';

export interface DatePickerProps {
  label: string;
  dateMs: number;
  maxDateMs: number;
  onChange: (dateMs: number) => void;
  /** Called by a picker that closes itself. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

/** The platform dependencies that an entry point injects. */
export interface PlatformAdapters extends CoreAdapters, LifecycleAdapters {
  getRegionSettings: () => RegionSettings;
  /** Makes `Date` use the current time zone. It may restart the app. */
  applyTimeZoneChange: () => void;
  getScreenSize: () => { width: number; height: number };
  useSystemTextScale: () => number;
  /** Reports a typed character, or "Backspace", "Enter" or "Escape", while mounted. */
  useHardwareKeys: (listener: (key: string) => void) => void;
  playKeyHaptic: () => void;
  reportExporter: ReportExporter;
  fileExchange: FileExchange;
  DatePicker: ComponentType<DatePickerProps>;
}
