import { callApi } from './api';

export function createOrder(client, fields = {}) {
  return callApi(client, 'POST /orders', {
    title: 'Photographer for a wedding',
    category: 'photo_video',
    city: client.city,
    ...fields,
  });
}

export function createOffer(performer, order, fields = {}) {
  return callApi(performer, `POST /orders/${order.id}/offers`, { price: 12000, ...fields });
}

export async function createProject(client, performer, orderFields = {}) {
  const offer = await createOffer(performer, await createOrder(client, orderFields));
  const { projectId } = await callApi(client, `POST /offers/${offer.id}/accept`, {
    expectedPrice: offer.price,
  });
  return callApi(client, `GET /projects/${projectId}`);
}
