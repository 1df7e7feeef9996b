import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../../test-support/factories';
import { buildService } from '../../../../test-support/listingFactories';
import { flushUpdates } from '../../../../test-support/renderApp';
import { renderDiscover } from '../../../../test-support/renderDiscover';

const mockRenderedTitles = new Set();

// The Profiler reports a render of the real card or of any component in it.
jest.mock('../../../components/cards/ServiceCard', () => {
  const { Profiler } = jest.requireActual('react');
  const { ServiceCard } = jest.requireActual('../../../components/cards/ServiceCard');
  return {
    ServiceCard: ({ service }) => (
      <Profiler id={service.title} onRender={(title) => mockRenderedTitles.add(title)}>
        <ServiceCard service={service} />
      </Profiler>
    ),
  };
});

function renderServices(serviceCount) {
  const services = Array.from({ length: serviceCount }, (_, index) =>
    buildService({ title: `Service ${index}` }),
  );
  mockRenderedTitles.clear();
  return renderDiscover({
    'GET /services': buildPage(services),
    [`PUT /me/favorites/${services[0].id}`]: null,
  });
}

test('a keystroke re-renders no row', async () => {
  await renderServices(5);
  await flushUpdates();
  mockRenderedTitles.clear();

  await userEvent.type(screen.getByLabelText('Search services'), 'h', { skipBlur: true });

  expect(screen.getByLabelText('Search services')).toHaveDisplayValue('h');
  expect([...mockRenderedTitles]).toEqual([]);
});

test('a favorite toggle re-renders only its own row', async () => {
  await renderServices(5);
  await flushUpdates();
  mockRenderedTitles.clear();

  await userEvent.press(screen.getAllByRole('button', { name: 'Add to favorites' })[0]);
  await flushUpdates();

  expect([...mockRenderedTitles]).toEqual(['Service 0']);
});

test('a list of 1,000 items mounts at most 20 rows', async () => {
  await renderServices(1000);

  expect(mockRenderedTitles).toContain('Service 0');
  expect(mockRenderedTitles.size).toBeLessThanOrEqual(20);
});
