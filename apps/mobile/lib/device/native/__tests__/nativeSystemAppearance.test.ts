import { Appearance } from 'react-native';

import { nativeSystemAppearance } from '../nativeSystemAppearance';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance %s to the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  nativeSystemAppearance.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
