import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Slot } from 'expo-router';
import { EmptyState, ListRow, ListScreen, Screen, Text, UiProviders } from '@/components';

const show = (routes, initialUrl = '/') =>
  renderRouter(
    {
      _layout: () => (
        <UiProviders>
          <Slot />
        </UiProviders>
      ),
      ...routes,
    },
    { initialUrl },
  );

const list = (items) =>
  function Names() {
    return (
      <ListScreen
        title="Names"
        items={items}
        keyOf={String}
        sectionOf={(name) => name[0]}
        renderItem={(name) => <ListRow title={name} />}
        empty={<EmptyState icon="people" title="Nobody yet" />}
      />
    );
  };

test('a section is labelled once, above its first row', async () => {
  show({ index: list(['Anita', 'Arun', 'Bela']) });
  await screen.findByText('Bela');
  expect(screen.getAllByRole('heading').map((h) => h.props.children)).toEqual(['Names', 'A', 'B']);
  expect(screen.queryByText('Nobody yet')).toBeNull();
});

test('an empty list says so', async () => {
  show({ index: list([]) });
  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});

test('going back from a screen that was opened by a link leads home', () => {
  const detail = () => (
    <Screen back title="Detail">
      <Text>Body</Text>
    </Screen>
  );
  show({ index: list([]), detail }, '/detail');
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(screen).toHavePathname('/');
});
