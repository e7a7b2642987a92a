import { useState, type CSSProperties, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { TIMINGS, type Timing } from '../../src/domain/reading';
import { fromMgdl, toMgdl } from '../../src/domain/units';
import { UNIT_SYMBOLS } from '../../src/presentation/messages';
import type { WatchContext } from '../../src/services/watch/watchContext';
import { watch } from '../devServices';

function WatchEntryPage({
  context,
  initialValue,
  onSaved,
}: {
  context: WatchContext;
  initialValue: number;
  onSaved: () => void;
}): ReactElement {
  const { unit, fractionDigits, minValue, maxValue } = context.scale;
  const [value, setValue] = useState(initialValue);
  const [timing, setTiming] = useState<Timing>(
    () => context.timingByHour[new Date().getHours()] ?? 'Fasting',
  );

  const stepValue = (stepCount: number): void =>
    setValue(Math.min(maxValue, Math.max(minValue, value + stepCount * 10 ** -fractionDigits)));
  const saveEntry = (): void => {
    watch.log({
      id: crypto.randomUUID(),
      valueMgdl: toMgdl(value, unit),
      timing,
      takenAt: new Date().toISOString(),
    });
    onSaved();
  };

  return (
    <div style={styles.grid} onWheel={({ deltaY }) => stepValue(-Math.sign(deltaY))}>
      <output style={styles.value}>
        {value.toFixed(fractionDigits)} <small>{UNIT_SYMBOLS[unit]}</small>
      </output>
      <button aria-label="Watch: lower" onClick={() => stepValue(-1)}>
        −
      </button>
      <button aria-label="Watch: higher" onClick={() => stepValue(1)}>
        +
      </button>
      {TIMINGS.map((option) => (
        <button key={option} aria-pressed={option === timing} onClick={() => setTiming(option)}>
          {option === timing && '✓'}
          {option}
        </button>
      ))}
      <button style={styles.fullRow} onClick={saveEntry}>
        Save on watch
      </button>
    </div>
  );
}

/** A stand-in with the watch app's controls. The mouse wheel acts as the Digital Crown. */
export function WatchFace(): ReactElement | null {
  const { isReachable, context, outbox } = useStore(watch.store);
  const [isSaved, setIsSaved] = useState(false);
  if (!context) return null;
  const queuedEntry = outbox.at(-1);
  const lastValue = queuedEntry
    ? fromMgdl(queuedEntry.valueMgdl, context.scale.unit)
    : context.lastReading?.value;
  return (
    <fieldset>
      <legend>Watch</legend>
      <label>
        <input
          type="checkbox"
          checked={isReachable}
          onChange={({ target }) => watch.setReachable(target.checked)}
        />
        Phone in range
      </label>
      <div style={styles.face}>
        {isSaved ? (
          <button style={styles.value} onClick={() => setIsSaved(false)}>
            ✓ Saved on watch
          </button>
        ) : (
          <WatchEntryPage
            key={`${context.scale.unit}:${lastValue}`}
            context={context}
            initialValue={lastValue ?? context.initialValue}
            onSaved={() => setIsSaved(true)}
          />
        )}
      </div>
      <div>
        Last: {lastValue ?? 'none'}. Waiting: {outbox.length}.
      </div>
    </fieldset>
  );
}

const styles = {
  face: {
    display: 'grid',
    boxSizing: 'border-box',
    width: 208,
    height: 248,
    padding: 12,
    borderRadius: 40,
    colorScheme: 'dark',
    background: 'black',
    color: 'white',
  },
  grid: { display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 4 },
  value: { gridColumn: '1 / -1', fontSize: 30, textAlign: 'center' },
  fullRow: { gridColumn: '1 / -1' },
} satisfies Record<string, CSSProperties>;
