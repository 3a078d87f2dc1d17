import type { TestServer } from './testServer';

export const CARD_FIELDS = {
  name: 'Mara Lindqvist',
  role: 'Founder',
  company: 'Northlight Studio',
  phone: '+49 30 23125 123',
  email: 'mara@northlight.example',
  website: 'https://northlight.example',
};

export async function createCardOwner(server: TestServer, fields = {}) {
  const user = await server.signIn();
  const { body: card } = await user.client
    .post('/own-card')
    .send({ ...CARD_FIELDS, ...fields })
    .expect(200);
  return { ...user, card, cardPath: `/c/${card.slug}` };
}

export function submitVisitorForm(server: Pick<TestServer, 'client'>, cardPath: string, values = {}) {
  return server.client
    .post(cardPath)
    .type('form')
    .send({ name: 'Noor Haddad', email: '', phone: '', company: '', ...values });
}
