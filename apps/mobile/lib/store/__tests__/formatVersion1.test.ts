import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { createServer, openPhone } from '@/test/phone';

// Phones hold values of this shape. A later format needs a migration that keeps these tests passing.

const CONTACT_ID = '0b5e6a52-6f0b-4c5e-9d57-3f1f4c2a9e10';
const TIMESTAMP = '2027-01-04T22:30:00.000Z';

const STORED_SLICES = {
  outbox: {
    changes: [
      {
        id: '5d0c6c1e-3f52-4d0a-8a43-0c2f3f6b7a11',
        updatedAt: TIMESTAMP,
        operations: [{ action: 'update', type: 'contact', id: CONTACT_ID, fields: { homeCity: 'Leipzig' } }],
      },
    ],
    drafts: [
      {
        id: '6f1c1d0e-7c0b-4a52-9d55-0d5f1f3f9a01',
        text: 'Met Ida Brandt',
        capturedAt: TIMESTAMP,
        timeZone: 'Europe/Berlin',
        origin: 'capture',
        contactId: null,
      },
    ],
    imageUploads: [{ contactId: CONTACT_ID, fileName: '9a7b1c3d-2e4f-4a6b-8c0d-1e2f3a4b5c6d.jpg' }],
    unmatchedNeedIds: ['1c9d7e5f-8a2b-4c3d-9e4f-5a6b7c8d9e0f'],
    unsentText: 'Met Jon',
  },
  settings: {
    language: 'de',
    appearance: 'dark',
    dictationLanguage: 'en-GB',
    hasTaskReminders: false,
    hasBirthdayReminders: true,
  },
  session: {
    account: {
      id: '2d8e6f4a-9b3c-4d5e-8f6a-7b8c9d0e1f2a',
      email: 'mara@example.com',
      displayName: 'Mara Lindqvist',
      locale: 'de',
      requiresOwnKey: true,
      hasOwnCard: true,
      createdAt: TIMESTAMP,
    },
    features: { publicUrl: 'https://wellmet.example', appleClientId: null, hasWalletPass: true },
  },
};

function serializeSlice(slice) {
  const entries = Object.entries({ ...slice, _persist: { version: 1, rehydrated: true } });
  return JSON.stringify(Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])));
}

it.each(Object.entries(STORED_SLICES))('opens the stored %s whole', async (name, slice) => {
  const storage = createMemoryStorage();
  await storage.setItem(`persist:${name}`, serializeSlice(slice));

  const { store } = await openPhone(createServer(), { storage });

  expect(store.getState()[name]).toMatchObject(slice);
});
