import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../../App';
import type { Services } from '../../../src/services/services';
import { createStandInServices } from '../../stand-ins/services';

configure({ asyncUtilTimeout: 20_000 });

/** Renders the app on Home, with stand-ins for every service that `overrides` omits. */
export async function renderApp(overrides: Partial<Services> = {}) {
  const services = { ...createStandInServices(Platform.OS), ...overrides };
  render(<App services={services} />);
  await act(async () => {});
  return services;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Renders the app and opens `text` on Reading through the Paste button. */
export async function renderPassage(text: string, overrides: Partial<Services> = {}) {
  const services = await renderApp(overrides);
  await services.clipboard.writeText(text);
  await pressButton('Paste');
  return services;
}
