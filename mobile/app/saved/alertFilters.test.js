import { buildSearchParams } from '../search/filters';
import { createAlertFilters, findAlert } from './alertFilters';

const alert = {
  id: 'alert-1',
  originName: 'Antibes',
  filters: {
    q: 'charter',
    types: [],
    roles: ['bosun', 'deckhand'],
    licenses: [],
    minExperience: 0,
    portCode: 'antibes',
    radiusKm: 100,
    dateFrom: null,
    dateTo: null,
  },
};

function buildParams(changes) {
  return buildSearchParams({ ...createAlertFilters(alert), ...changes }, 'charter');
}

it('finds the alert of a search with the same roles in another order', () => {
  expect(findAlert([alert], buildParams({ roles: ['deckhand', 'bosun'] }), 'Antibes')).toBe(alert);
});

it('finds no alert for another radius', () => {
  expect(findAlert([alert], buildParams({ radiusKm: 50 }), 'Antibes')).toBeUndefined();
});

it('finds no alert for another port', () => {
  expect(findAlert([alert], buildParams({ origin: null }), 'Palma')).toBeUndefined();
});
