import { createMemoryStorage, renderComponent } from '../testing';

describe('ThemeProvider', () => {
  it.each([
    ['dark', 'dark'],
    ['system', null],
  ])('with the preference "%s" sets the native colour scheme to %s', async (preference, expectedScheme) => {
    const storage = createMemoryStorage({ 'state:theme': `{"version":0,"value":"${preference}"}` });

    const { services } = await renderComponent(<></>, { services: { storage } });

    expect(services.setNativeColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
