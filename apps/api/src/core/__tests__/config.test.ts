import { expect, it } from 'vitest';

import { loadConfig } from '../config';

const ENVIRONMENT = { DATABASE_URL: 'postgres://localhost/wellmet', PUBLIC_URL: 'https://wellmet.example/' };

it('names every invalid variable', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, PUBLIC_URL: 'ftp://host', PORT: 'eighty' })).toThrow(/PUBLIC_URL.*PORT/);
});

it('uses the default for an empty variable', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(4000);
});

it('refuses a PUBLIC_URL with a path', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, PUBLIC_URL: 'https://example.com/wellmet' })).toThrow('PUBLIC_URL');
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfig(ENVIRONMENT).publicUrl).toBe('https://wellmet.example');
});
