import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../src/context/useAsyncAction';
import { useSystemTextScale } from '../browser/browserAdapters';
import { CLOUD_MODES, type CloudMode } from '../cloud/cloudStandIn';
import { cloud, services } from '../devServices';
import { createSampleReadings, SAMPLE_READINGS_PER_DAY } from '../sampleReadings';
import { testApi } from '../testApi';

const SAMPLE_DAY_COUNTS = { 'A month': 30, 'A year': 365, 'Ten years': 3650 };
// A fixed seed gives the same ids, so a larger sample extends a smaller one.
const SAMPLE_SEED = 1;
const TEXT_SCALES = [1, 1.35, 2, 3.571];

export function SampleDataControls(): ReactElement {
  const [loadSample, status] = useAsyncAction('dev.loadSample', (dayCount: number) => {
    const readings = createSampleReadings(
      dayCount * SAMPLE_READINGS_PER_DAY,
      Date.now(),
      SAMPLE_SEED,
    );
    // A fresh timestamp lets the sample supersede an earlier "Delete all data".
    const updatedAt = new Date().toISOString();
    return testApi.seed(readings.map((reading) => ({ ...reading, updatedAt })));
  });
  return (
    <fieldset>
      <legend>Sample data</legend>
      {Object.entries(SAMPLE_DAY_COUNTS).map(([label, dayCount]) => (
        <button key={label} onClick={() => loadSample(dayCount)}>
          {label}
        </button>
      ))}
      {status !== 'idle' && <div>Import {status}</div>}
    </fieldset>
  );
}

export function TextScaleControl(): ReactElement {
  return (
    <label>
      Text scale{' '}
      <select
        value={useSystemTextScale()}
        onChange={({ target }) => useSystemTextScale.setState(Number(target.value))}
      >
        {TEXT_SCALES.map((scale) => (
          <option key={scale}>{scale}</option>
        ))}
      </select>
    </label>
  );
}

export function CloudControls(): ReactElement {
  const lastReading = useStore(services.logbook.store, (state) => state.timeline[0]);
  return (
    <fieldset>
      <legend>Cloud</legend>
      <select
        aria-label="Cloud mode"
        defaultValue={cloud.getMode()}
        onChange={({ target }) => cloud.setMode(target.value as CloudMode)}
      >
        {CLOUD_MODES.map((mode) => (
          <option key={mode}>{mode}</option>
        ))}
      </select>
      <button onClick={() => services.syncEngine.syncNow()}>Run sync</button>
      <button onClick={cloud.truncateNextRead}>Truncate the next download</button>
      <button onClick={() => cloud.directory.switchAccount()}>Switch account</button>
      <button onClick={() => cloud.directory.eraseFiles()}>Empty the cloud</button>
      {lastReading && (
        <button onClick={() => cloud.putConflictingCopy(lastReading)}>
          Edit the last reading remotely
        </button>
      )}
    </fieldset>
  );
}
