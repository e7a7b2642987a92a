import { readTextFile } from './projectFiles';

// SwiftUI cannot run here, so these tests check the wiring. The device checklist has the behaviour.

test('the page view tells the log page when it is selected', () => {
  const appSource = readTextFile('targets/watch/TallydropWatchApp.swift');
  expect(appSource).toContain('TabView(selection: $selectedPage)');
  expect(appSource).toMatch(/LogPage\(.*isSelected: selectedPage == \.log\)\s+\.tag\(Page\.log\)/);
});

test('the Crown focus follows the selection of the log page', () => {
  expect(readTextFile('targets/watch/Views/LogPage.swift')).toContain(
    '.onChange(of: isSelected) { isCrownFocused = $0 }',
  );
});
