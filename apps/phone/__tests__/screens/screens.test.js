import { screen, waitFor, within } from '@testing-library/react-native';
import { areaScreens, tabs } from '../../src/navigation/areas';
import { legalScreens, onboardingScreens, signedOutScreens } from '../../src/navigation/areas/signedOut';
import { pressButton } from '../support/interactions';
import createHostingApp from '../support/hostingApp';
import RESPONSES from './responses';
import SCREEN_CASES from './screenCases';

const COMPONENTS_BY_NAME = Object.fromEntries(
  [tabs, areaScreens, signedOutScreens, onboardingScreens, legalScreens]
    .flat()
    .map(({ name, load }) => [name, load().default]),
);

describe('registered screens', () => {
  it('should each have a case', () => {
    expect(Object.keys(SCREEN_CASES).sort()).toEqual(Object.keys(COMPONENTS_BY_NAME).sort());
  });

  it.each(Object.entries(SCREEN_CASES))('should render %s', async (name, screenCase) => {
    const app = createHostingApp(screenCase.options);
    Object.entries(RESPONSES).forEach(([route, body]) => app.endpoints.setResponse(route, body));

    await app.render(screenCase.path);
    for (const step of screenCase.steps ?? []) await (typeof step === 'function' ? step() : pressButton(step));

    await waitFor(() => {
      const screenRoot = screen.UNSAFE_getByType(COMPONENTS_BY_NAME[name]);
      expect(within(screenRoot).getByText(screenCase.text)).toBeOnTheScreen();
    });
  });
});
