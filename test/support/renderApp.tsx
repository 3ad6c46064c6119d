import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  act,
  cleanupAsync,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { App } from '../../App';
import type { DeviceServices } from '../../src/core/device/DeviceServices';
import { TabBar } from '../../src/navigation/TabBar';
import { createFakeDevice, type FakeDevice } from '../fakes/createFakeDevice';

const TIMER_STEP_MS = 50;
const TIMER_STEP_COUNT = 16;

/** Gives each test a new device and fake timers, and fails it on a console warning or error. */
export function setUpAppTest() {
  const context = {} as { device: FakeDevice; consoleMessages: unknown[][] };
  let directory: string;

  beforeEach(() => {
    jest.useFakeTimers();
    directory = mkdtempSync(path.join(tmpdir(), 'foilio-app-'));
    context.device = createFakeDevice(directory);
    context.consoleMessages = [];
    for (const level of ['warn', 'error'] as const) {
      jest.spyOn(console, level).mockImplementation((...message) => {
        context.consoleMessages.push(message);
      });
    }
  });

  afterEach(async () => {
    await cleanupAsync();
    jest.clearAllTimers();
    rmSync(directory, { recursive: true });
    expect(context.consoleMessages).toEqual([]);
  });
  return context;
}

/** React Native throws for these strings, and the test renderer does not. */
function listStringsOutsideText(node, parentType = 'View'): string[] {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node?.children ?? []).flatMap(child => listStringsOutsideText(child, node.type));
}

/** React renders between the steps, so a query that depends on another one finishes too. */
export async function runPendingWork(): Promise<void> {
  for (let step = 0; step < TIMER_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

/** Launches the app with what `device` has stored. */
export async function renderApp(device: DeviceServices): Promise<void> {
  render(<App device={device} />);
  await runPendingWork();
}

/** The tab navigator's `navigation`. Its parent is the root stack. */
export function getTabNavigation() {
  return screen.UNSAFE_getByType(TabBar).props.navigation;
}

export async function openRoute(name: string, params?: object): Promise<void> {
  act(() => getTabNavigation().navigate(name, params));
  await runPendingWork();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await runPendingWork();
}

/** Returns the props of each visible pressable that has no role or no accessible name. */
export function listUnlabeledControls() {
  const namedElements = screen.queryAllByRole(/^(?!none$)/, { name: /\S/ });
  return screen.root
    .findAll(({ type, props }) => type === 'View' && props.accessible && props.onClick)
    .filter(control => !namedElements.includes(control) && !isHiddenFromAccessibility(control))
    .map(({ props: { children, ...props } }) => props);
}
