import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import { buildFormatter } from '../../../test/support/buildFormatter';
import { createStorageAdapters } from '../../../test/support/memoryStorage';
import { buildTimeline, listDailyFields } from '../../../test/support/periodFixtures';
import { AppearanceProvider } from '../../context/appearance';
import { FormatterProvider } from '../../context/formatter';
import { ServicesContext } from '../../context/services';
import { SettingsRepository } from '../../services/settings';
import { PatientPage } from './PatientPage';
import { ReportPage } from './ReportPage';

jest.mock('expo-router', () => ({ router: { back: jest.fn() }, useNavigation: jest.fn() }));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.useFakeTimers();

const TIMEOUT_MS = 21_000;

function renderReportPage({ loadPhase = 'complete', Page = ReportPage } = {}) {
  const { region, todayStartMs } = buildFormatter();
  const timeline = buildTimeline(listDailyFields(5));
  const openShareSheet = jest.fn().mockResolvedValue();
  const renderPdf = jest.fn().mockResolvedValue({ openShareSheet });
  const settings = new SettingsRepository(createStorageAdapters());
  const services = {
    adapters: {
      useSystemTextScale: () => 1,
      reportError: jest.fn(),
      reportExporter: { renderPdf },
    },
    logbook: { store: createStore(() => ({ loadPhase, timeline, missingMonths: [] })) },
    settings,
    environment: { store: createStore(() => ({ region, nowMs: todayStartMs })) },
  };
  render(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <AppearanceProvider>
          <FormatterProvider>
            <Page />
          </FormatterProvider>
        </AppearanceProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  return { renderPdf, openShareSheet, settings };
}

function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return act(async () => fireEvent.press(control, { nativeEvent: {} }));
}

test('offers neither figures nor a PDF until the whole logbook is loaded', () => {
  renderReportPage({ loadPhase: 'recent' });
  expect(screen.queryByTestId('average-figure')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

describe('while the print engine does not respond', () => {
  let mocks;
  let resolveRender;

  beforeEach(async () => {
    mocks = renderReportPage();
    mocks.renderPdf.mockReturnValueOnce(new Promise((resolve) => (resolveRender = resolve)));
    await pressControl('Share PDF');
  });

  test('the button is busy', () => {
    expect(screen.getByRole('button', { name: 'Making PDF…' })).toBeDisabled();
  });

  test('the export times out with a message', async () => {
    await act(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS));
    expect(screen.getByText(/^The PDF took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  test('a PDF that arrives after the timeout is not shared', async () => {
    await act(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS));
    await act(async () => resolveRender({ openShareSheet: mocks.openShareSheet }));
    expect(mocks.openShareSheet).not.toHaveBeenCalled();
  });
});

test('a share sheet that stays open neither times out nor blocks the button', async () => {
  renderReportPage().openShareSheet.mockReturnValue(new Promise(() => undefined));
  await pressControl('Share PDF');
  await act(() => jest.advanceTimersByTimeAsync(TIMEOUT_MS));
  expect(screen.queryByText(/took too long/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

describe.each(['renderPdf', 'openShareSheet'])('after %s fails', (stepName) => {
  let mocks;

  beforeEach(async () => {
    mocks = renderReportPage();
    mocks[stepName].mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Share PDF');
  });

  test('a message is shown', () => {
    expect(screen.getByText('The PDF could not be shared. Please try again.')).toBeOnTheScreen();
  });

  test('a successful retry removes the message', async () => {
    await pressControl('Share PDF');
    expect(screen.queryByText(/could not be shared/)).toBeNull();
  });

  test('a change of range removes the message', async () => {
    await pressControl('90 days', 'radio');
    expect(screen.queryByText(/could not be shared/)).toBeNull();
  });

  test('no report date is stored', () => {
    expect(mocks.settings.store.getState().reportPreferences).toEqual({});
  });
});

test('a failed write of the name shows a message and keeps the text', async () => {
  const { settings } = renderReportPage({ Page: PatientPage });
  jest.spyOn(settings, 'updateSettings').mockRejectedValue(new Error('Disk full'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada Okafor');
  await pressControl('Save');
  expect(screen.getByText(/^This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ada Okafor')).toBeOnTheScreen();
});
