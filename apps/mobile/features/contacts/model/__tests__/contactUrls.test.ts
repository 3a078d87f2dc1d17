import { buildEmailUrl, buildPhoneUrl } from '../contactUrls';

it.each([
  ['+49 (0)341 555-0142', 'tel:+493415550142'],
  ['(0341) 555/0142', 'tel:03415550142'],
  ['(+1) 212 555 0100 ext. 12', 'tel:+12125550100,12'],
  ['**21*0900123#', 'tel:210900123'],
])('dials %s as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['lena@kraus.example', 'mailto:lena@kraus.example'],
  ['lena+fair@kraus.example', 'mailto:lena%2Bfair@kraus.example'],
  ['lena@kraus.example?bcc=x@y.example', 'mailto:lena@kraus.example%3Fbcc%3Dx%40y.example'],
])('addresses %s as %s', (email, expectedUrl) => {
  expect(buildEmailUrl(email)).toBe(expectedUrl);
});
