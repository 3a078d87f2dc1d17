import { describe, expect, it } from 'vitest';

import { CARD_FIELDS, createCardOwner, submitVisitorForm } from '../../../../test/ownCard';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

describe('GET /c/{slug}', () => {
  it('shows name, role and company', async () => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await server.client.get(cardPath).expect(200).expect('Content-Type', /html/);

    expect(text).toContain('>Mara Lindqvist</h1>');
    expect(text).toContain('>Founder, Northlight Studio</p>');
  });

  it.each(['phone', 'email', 'website'])('does not reveal the %s', async (field) => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await server.client.get(cardPath).expect(200);

    expect(text).not.toContain(CARD_FIELDS[field]);
  });

  it.each([
    ['de-AT,de;q=0.9,en;q=0.8', 'Kontakt mit Mara tauschen'],
    ['fr,de;q=0.5', 'Kontakt mit Mara tauschen'],
    ['en-GB,de;q=0.5', 'Swap details with Mara'],
    ['ja', 'Swap details with Mara'],
  ])('follows Accept-Language %s', async (languages, expectedHeading) => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await server.client.get(cardPath).set('Accept-Language', languages);

    expect(text).toContain(expectedHeading);
  });

  it('escapes the owner’s text', async () => {
    const markup = '"><script>alert(1)</script>';
    const { cardPath } = await createCardOwner(server, { name: markup, role: markup, company: markup });

    const { text } = await server.client.get(cardPath).expect(200);

    expect(text).not.toContain('<script');
    expect(text).toContain('&quot;&gt;&lt;script&gt;');
  });

  it('allows no script and no other origin', async () => {
    const { cardPath } = await createCardOwner(server);

    const policy = (await server.client.get(cardPath)).headers['content-security-policy'];

    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toMatch(/script-src|unsafe|https?:|data:|\*/);
  });

  it('asks search engines not to index it', async () => {
    const { cardPath } = await createCardOwner(server);

    expect((await server.client.get(cardPath)).text).toContain('<meta name="robots" content="noindex');
  });

  it('has link preview tags', async () => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await server.client.get(cardPath);

    expect(text).toContain('property="og:title" content="Mara Lindqvist"');
    expect(text).toContain(`property="og:url" content="https://wellmet.example${cardPath}"`);
  });

  it('refers only to assets that the server has', async () => {
    const { cardPath } = await createCardOwner(server);

    const assetPaths = (await server.client.get(cardPath)).text.match(/\/assets\/[^"]+/g);

    expect(assetPaths).toContain('/assets/page.css');
    for (const assetPath of assetPaths) await server.client.get(assetPath).expect(200);
  });

  it('accepts a slug in capitals with trailing punctuation', async () => {
    const { card } = await createCardOwner(server);

    await server.client.get(`/c/${card.slug.toUpperCase()}).`).expect(200);
  });

  it.each(['/c/aaaaaaaa', '/c/%00', '/c/abc%', '/c', '/c/a/b/c/d'])(
    'shows the unknown link page for %s',
    async (path) => {
      const { text } = await server.client.get(path).expect(404);

      expect(text).toContain('This card isn’t available');
    },
  );
});

describe('invalid input', () => {
  it.each([
    [{ name: ' \t' }, 'name', 'Enter your name.'],
    [{ email: ['noor@atlas.example', 'noor@home.example'] }, 'email', 'Enter an address like'],
    [{ email: 'noor@atlas' }, 'email', 'Enter an address like'],
    [{ phone: 'call me' }, 'phone', 'Enter a number like'],
    [{ company: 'x'.repeat(301) }, 'company', 'Use at most 300 characters.'],
  ])('is explained beside its field (%#)', async (values, field, expectedMessage) => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await submitVisitorForm(server, cardPath, values).expect(400);

    expect(text).toContain(`id="${field}-error" role="alert">${expectedMessage}`);
  });

  it('keeps the typed values, escaped', async () => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await submitVisitorForm(server, cardPath, { email: 'noor', company: '"><b>Atlas' });

    expect(text).toContain('value="Noor Haddad"');
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;Atlas"');
  });

  it('gets a page that names the limit when the body is oversized', async () => {
    const { cardPath } = await createCardOwner(server);

    const { text } = await submitVisitorForm(server, cardPath, { company: 'x'.repeat(70_000) }).expect(413);

    expect(text).toContain('at most 300 characters');
  });
});
