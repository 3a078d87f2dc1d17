import { Linking } from 'react-native';

import { nativeSystemLinks } from '../nativeSystemLinks';

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(nativeSystemLinks.openUrl('tel:+493012345')).rejects.toThrow('Unable to open URL');
});

it("opens the app's page in the system settings", async () => {
  await nativeSystemLinks.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
