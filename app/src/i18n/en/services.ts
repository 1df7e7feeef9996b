export const services = {
  edit: 'Edit service',
  requestOrder: 'Request order',
  published: 'Service published',
  paused: 'Paused. Clients cannot find this service.',
  memberSince: 'On Sprava since %{year}',
  experience: {
    one: '%{count} project completed · since %{year}',
    other: '%{count} projects completed · since %{year}',
  },
  units: {
    hour: 'per hour',
    day: 'per day',
    project: 'per project',
  },
  editor: {
    newTitle: 'New service',
    editTitle: 'Edit service',
    title: 'What do you offer?',
    titlePlaceholder: 'Wedding photography',
    description: 'Description',
    descriptionPlaceholder: 'What is included, how you work and how long it takes',
    price: 'Price',
    priceUnit: 'Charged',
    priceHint: 'Leave the price empty if it is negotiable.',
  },
};
