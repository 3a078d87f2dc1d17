import { buildChange, buildImage, buildNetwork } from './builders';
import { createCardOwner, submitVisitorForm } from './ownCard';
import type { TestServer } from './testServer';

/** An account with an own card, a visitor, an image and a record of every other type. */
export async function createPopulatedAccount(server: TestServer) {
  const owner = await createCardOwner(server);
  await submitVisitorForm(server, owner.cardPath).expect(303);

  const network = buildNetwork();
  await owner.client
    .post('/sync/changes')
    .send({ changes: [buildChange(Object.values(network))] })
    .expect(200);

  const imagePath = `/contacts/${network.contact.id}/images/${network.contact.fields.cardImagePath}`;
  const image = await buildImage().jpeg().toBuffer();
  await owner.client.put(imagePath).type('image/jpeg').send(image).expect(204);
  return { ...owner, network, imagePath };
}
