import { screen, userEvent } from '@testing-library/react-native';

import { VIEWER } from '../../../test-support/factories';
import { fillField, pressButton, renderApp } from '../../../test-support/renderApp';

async function renderSkillsField(skills = []) {
  const { server } = await renderApp({ screenName: 'EditProfile', account: { ...VIEWER, skills } });
  return { getSavedSkills: () => server.getRequests('PATCH /me')[0].body.skills };
}

test.each([
  ['without a separator', 'Weddings', ['Weddings']],
  [
    'with separators and extra spaces',
    ' Weddings,, Studio   light; Drone ',
    ['Weddings', 'Studio light', 'Drone'],
  ],
  ['with a duplicate in another case', 'Ретуш, РЕТУШ, ретуш', ['Ретуш']],
])('text %s is saved as tags', async (_case, text, expectedSkills) => {
  const { getSavedSkills } = await renderSkillsField();

  await fillField('Skills', text);
  await pressButton('Save');

  expect(getSavedSkills()).toEqual(expectedSkills);
});

test('typing a tag that starts with an existing tag keeps both', async () => {
  const { getSavedSkills } = await renderSkillsField(['DJ']);

  await userEvent.type(screen.getByLabelText('Skills'), 'DJ set');
  await pressButton('Save');

  expect(getSavedSkills()).toEqual(['DJ', 'DJ set']);
});

test('the return key turns the text into a tag', async () => {
  await renderSkillsField();

  await userEvent.type(screen.getByLabelText('Skills'), 'DJ', { submitEditing: true });

  expect(screen.getByRole('button', { name: 'Remove DJ' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Skills')).toHaveDisplayValue('');
});

test('pressing a tag removes it', async () => {
  const { getSavedSkills } = await renderSkillsField(['DJ', 'Host']);

  await pressButton('Remove DJ');
  await pressButton('Save');

  expect(getSavedSkills()).toEqual(['Host']);
});

test.each([
  ['length', 'x'.repeat(41), 'Use at most 40 characters.'],
  ['count', [...Array(21).keys()].join(), 'Keep at most 20.'],
])('exceeding the %s limit gets an inline error', async (_limit, text, message) => {
  await renderSkillsField();

  await fillField('Skills', text);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});
