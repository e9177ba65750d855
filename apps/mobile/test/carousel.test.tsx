import 'react-native-gesture-handler/jestSetup';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhotoCarousel } from '@/components/venue/PhotoCarousel';
import '@/lib/i18n';

const PHOTOS = ['a', 'b', 'c'].map((id) => ({ id, url: `/${id}`, thumbUrl: `/${id}-small` }));

test('the buttons go through the photos, and round from the first to the last', async () => {
  render(<PhotoCarousel photos={PHOTOS} />);
  fireEvent(screen.getByTestId('carousel-content-container'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 240 } },
  });
  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Previous photo' }));
  expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
});
