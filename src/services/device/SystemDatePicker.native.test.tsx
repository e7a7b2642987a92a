import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

jest.mock('./commonAdapters', () => ({ commonAdapters: { reportError: jest.fn() } }));

// The library's JavaScript runs unmocked. It looks up its Android modules when it is imported.
const nativeDialog = { open: jest.fn(), dismiss: jest.fn() };
Object.assign(NativeModules, {
  RNCDatePicker: nativeDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { commonAdapters } = jest.requireMock('./commonAdapters');
const { SystemDatePicker } = jest.requireActual('./SystemDatePicker');

const INITIAL_DATE_MS = new Date(2027, 0, 5).getTime();
const MAX_DATE_MS = new Date(2027, 0, 7, 23, 59).getTime();
const PICKED_DATE_MS = new Date(2026, 5, 15).getTime();

const onChange = jest.fn();
const onClose = jest.fn();

function createPicker() {
  return (
    <SystemDatePicker
      label="Date"
      dateMs={INITIAL_DATE_MS}
      maxDateMs={MAX_DATE_MS}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

async function renderPicker() {
  render(createPicker());
  // Flushes the promise of the Android dialog.
  await act(async () => undefined);
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  describe('the inline calendar', () => {
    function pickDate() {
      fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_DATE_MS } });
    }

    beforeEach(renderPicker);

    test('shows dateMs, up to maxDateMs, with no time of day', () => {
      expect(screen.root.props).toMatchObject({
        mode: 'date',
        displayIOS: 'inline',
        date: INITIAL_DATE_MS,
        maximumDate: MAX_DATE_MS,
      });
    });

    test('reports the picked date', () => {
      pickDate();
      expect(onChange.mock.calls).toEqual([[PICKED_DATE_MS]]);
    });

    test('stays open after a change, because its month wheel also reports one', () => {
      pickDate();
      expect(onClose).not.toHaveBeenCalled();
    });
  });
} else {
  describe('the dialog', () => {
    beforeEach(() => {
      nativeDialog.open.mockReturnValue(new Promise(() => undefined));
    });

    test('opens at dateMs, up to maxDateMs', async () => {
      await renderPicker();
      expect(nativeDialog.open.mock.calls).toMatchObject([
        [{ value: INITIAL_DATE_MS, maximumDate: MAX_DATE_MS }],
      ]);
    });

    test('reports the picked date and closes', async () => {
      nativeDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: PICKED_DATE_MS });
      await renderPicker();
      expect(onChange.mock.calls).toEqual([[PICKED_DATE_MS]]);
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('closes without a change on Cancel or Back', async () => {
      nativeDialog.open.mockResolvedValue({ action: 'dismissedAction' });
      await renderPicker();
      expect(onChange).not.toHaveBeenCalled();
      expect(onClose).toHaveBeenCalledTimes(1);
    });

    test('is not reset by a render with the same props', async () => {
      await renderPicker();
      screen.rerender(createPicker());
      expect(nativeDialog.open).toHaveBeenCalledTimes(1);
    });

    test('is dismissed on unmount', async () => {
      await renderPicker();
      screen.unmount();
      expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1);
    });

    test('reports a failure to open and closes', async () => {
      const error = new Error('No current activity');
      nativeDialog.open.mockRejectedValue(error);
      await renderPicker();
      expect(commonAdapters.reportError.mock.calls).toEqual([['datePicker.openDialog', error]]);
      expect(onClose).toHaveBeenCalledTimes(1);
    });
  });
}
