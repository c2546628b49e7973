// Drives the whole app as a user does. All of these expect Jest's fake timers.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '@/App';
import { MODULE_CATALOG, TOOL_CATALOG } from '@/catalog';
import { LAZY_SCREENS } from '@/navigation/lazyScreens';

import { createFakeServices } from './createFakeServices';
import { getKeyLabels } from './getKeyLabels';

export const DEBOUNCE_MS = 250;

// With an empty cache, compiling these inside the first test would count against its timeout.
for (const loadScreen of Object.values(LAZY_SCREENS)) loadScreen();

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Shows Home, and returns the services. */
export async function renderApp(serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Presses the button, chip or tab whose accessible name is `label`. */
export async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(0);
}

export async function navigateToTool(toolId) {
  const tool = TOOL_CATALOG[toolId];
  const module = MODULE_CATALOG.find(({ id }) => id === tool.moduleId);
  await pressControl(`${module.title}. ${module.summary}`);
  await pressControl(`${tool.title}. ${tool.description}`);
}

/** Starts the app, opens a tool from Home, and returns the services. */
export async function openTool(toolId, serviceOverrides) {
  const services = await renderApp(serviceOverrides);
  await navigateToTool(toolId);
  return services;
}

export function focusField(label) {
  fireEvent(screen.getByLabelText(label), 'focus');
}

export function pressKeys(...labels) {
  for (const label of labels)
    fireEvent.press(within(screen.getByLabelText('Keypad')).getByLabelText(label));
}

/** Types into each field on the keypad, hides it, and waits for the result. */
export async function typeOnKeypad(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    focusField(label);
    pressKeys(...getKeyLabels(text));
  }
  pressKeys('Hide keypad');
  await advanceTime(DEBOUNCE_MS);
}

/** Replaces the text of each field, as a paste does, and waits for `delayMs`. */
export async function fillFields(textsByLabel, delayMs = DEBOUNCE_MS) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime(delayMs);
}
