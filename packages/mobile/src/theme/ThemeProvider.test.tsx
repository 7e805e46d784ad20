import { act, renderHook } from '@testing-library/react-native';
import { createFakePlatform } from '../../test/fakePlatform';
import { PlatformContext } from '../platform/PlatformContext';
import { ThemeProvider, useAppearance, useTheme } from './ThemeProvider';

async function renderTheme(platform = createFakePlatform()) {
  const view = renderHook(() => ({ ...useTheme(), ...useAppearance() }), {
    wrapper: ({ children }) => (
      <PlatformContext value={platform}>
        <ThemeProvider>{children}</ThemeProvider>
      </PlatformContext>
    ),
  });
  await act(async () => undefined);
  return view;
}

it('follows the system appearance by default', async () => {
  const { result } = await renderTheme();

  expect(result.current).toMatchObject({ appearance: 'system', isDark: false });
});

it('keeps the chosen appearance after a restart', async () => {
  const platform = createFakePlatform();
  const firstLaunch = await renderTheme(platform);
  await act(async () => firstLaunch.result.current.setAppearance('dark'));
  firstLaunch.unmount();

  const { result } = await renderTheme(platform);

  expect(result.current.isDark).toBe(true);
});

it.each([
  ['light', 'light'],
  ['system', null],
] as const)(
  'sets the native color scheme for %s to %s',
  async (appearance, scheme) => {
    const platform = createFakePlatform();
    const { result } = await renderTheme(platform);
    await act(async () => result.current.setAppearance('dark'));

    await act(async () => result.current.setAppearance(appearance));

    expect(platform.setColorScheme).toHaveBeenLastCalledWith(scheme);
  }
);
