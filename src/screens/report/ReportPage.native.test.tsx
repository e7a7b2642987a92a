import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import { buildFormatter, buildPeriod, listDailyFields } from '../../../test/support/periodFixtures';
import { AppearanceProvider } from '../../context/appearance';
import { FormatterProvider } from '../../context/formatter';
import { ServicesContext } from '../../context/services';
import { ReportPage } from './ReportPage';

jest.mock('expo-router', () => ({ router: { back: jest.fn() } }));
jest.useFakeTimers();

function renderReportPage({ sharePdf = jest.fn(), loadPhase = 'complete' } = {}) {
  const { region, todayStartMs } = buildFormatter();
  const timeline = buildPeriod(listDailyFields(5)).readings;
  const services = {
    adapters: { useSystemTextScale: () => 1, reportExporter: { sharePdf } },
    logbook: { store: createStore(() => ({ loadPhase, timeline })) },
    settings: { store: createStore(() => ({ unitMode: 'auto', largeText: false })) },
    environment: { store: createStore(() => ({ region, nowMs: todayStartMs })) },
  };
  render(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <AppearanceProvider>
          <FormatterProvider>
            <ReportPage />
          </FormatterProvider>
        </AppearanceProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
}

function pressShareButton() {
  const button = screen.getByRole('button', { name: 'Share PDF' });
  return act(async () => fireEvent.press(button, { nativeEvent: {} }));
}

test('the chart is one image with an accessibility label', () => {
  renderReportPage();
  expect(screen.getByRole('img', { name: /^Line chart of 5 readings/ })).toBeOnTheScreen();
});

test('offers neither figures nor a PDF until the whole logbook is loaded', () => {
  renderReportPage({ loadPhase: 'recent' });
  expect(screen.queryByTestId('average-tile')).toBeNull();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

test('the button is busy until the exporter resolves', async () => {
  let resolveShare;
  renderReportPage({ sharePdf: () => new Promise((resolve) => (resolveShare = resolve)) });
  await pressShareButton();
  expect(screen.getByRole('button', { name: 'Making PDF…' })).toBeDisabled();
  await act(async () => resolveShare());
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

test('a failure shows a message until a retry succeeds', async () => {
  renderReportPage({ sharePdf: jest.fn().mockRejectedValueOnce(new Error('Disk full')) });
  await pressShareButton();
  expect(screen.getByText('The PDF could not be shared. Please try again.')).toBeOnTheScreen();
  await pressShareButton();
  expect(screen.queryByText(/could not be shared/)).toBeNull();
});
