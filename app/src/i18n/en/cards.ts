export const cards = {
  addFavorite: 'Add to favorites',
  removeFavorite: 'Remove from favorites',
  noOffers: 'Be the first',
  wanted: 'Wanted',
  unitCount: {
    one: '%{count} unit',
    other: '%{count} units',
  },
  units: {
    hour: '/ hour',
    day: '/ day',
    project: '/ project',
  },
};
