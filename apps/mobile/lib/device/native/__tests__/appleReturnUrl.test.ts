import { redirectSystemPath } from '../appleReturnUrl';

it('hides the Apple callback from the router', () => {
  expect(redirectSystemPath({ path: 'wellmet://apple-callback?code=code' })).toBeNull();
});

it('passes any other link to the router', () => {
  expect(redirectSystemPath({ path: 'wellmet://tasks' })).toBe('wellmet://tasks');
});
