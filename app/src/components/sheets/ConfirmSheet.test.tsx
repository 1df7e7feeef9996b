import { render, screen } from '@testing-library/react-native';
import Ban from 'lucide-react-native/icons/ban';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createTestDevice } from '../../../test-support/testDevice';
import { AppProviders } from '../../AppProviders';
import { Input } from '../forms/Input';
import { QuestionSheet } from './ConfirmSheet';

test.each([
  [false, 1],
  [true, 0],
])(
  'with a field, keyboard isVisible=%s gives %i Cancel buttons',
  async (isVisible, expectedCount) => {
    useKeyboardState.mockImplementation((select) => select({ isVisible, height: 300 }));
    const { services, store } = await createTestDevice();

    await render(
      <AppProviders services={services} store={store}>
        <QuestionSheet icon={Ban} title="Suspend?" message="Give a reason." confirmLabel="Suspend">
          <Input />
        </QuestionSheet>
      </AppProviders>,
    );

    expect(screen.queryAllByRole('button', { name: 'Cancel' })).toHaveLength(expectedCount);
  },
);
