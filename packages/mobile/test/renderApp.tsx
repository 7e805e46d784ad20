import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { API_URL } from './fakeApi';
import {
  advanceTime,
  createTestApp,
  type RenderOptions,
  type TestApp,
} from './render';

/** Renders the whole app on a fake platform and API, with fake timers. */
export async function renderApp(options?: RenderOptions): Promise<TestApp> {
  const app = createTestApp(options);
  render(<App platform={app.platform} apiUrl={API_URL} />);
  await advanceTime();
  return app;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}
