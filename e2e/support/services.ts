import { callApi } from './api';

export function createService(owner, fields = {}) {
  return callApi(owner, 'POST /services', {
    title: 'Wedding photography',
    category: 'photo_video',
    description: 'Documentary coverage from getting ready to the last dance.',
    price: 1500,
    priceUnit: 'hour',
    city: owner.city,
    ...fields,
  });
}
