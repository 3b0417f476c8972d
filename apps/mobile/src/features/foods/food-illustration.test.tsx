import { fireEvent, render, screen } from '@testing-library/react-native';

import { FoodIllustration } from './food-illustration';

const PHOTO_URL = 'https://example.com/carrots.jpg';

function queryIllustration(name: string) {
  return screen.queryByTestId(`illustration-${name}`, { includeHiddenElements: true });
}

describe('FoodIllustration', () => {
  test('prefers the product photo', () => {
    render(<FoodIllustration name="Carrots" imageUrl={PHOTO_URL} size={32} />);

    expect(screen.getByTestId('product-photo')).toBeOnTheScreen();
  });

  test('draws the food when the photo fails to load', () => {
    render(<FoodIllustration name="Carrots" imageUrl={PHOTO_URL} size={32} />);

    fireEvent(screen.getByTestId('product-photo'), 'error', { nativeEvent: { error: '404' } });

    expect(queryIllustration('carrot')).not.toBeNull();
  });

  test('prefers the food to its category', () => {
    render(<FoodIllustration name="Acme strawberries 400g" seedKey="produce" size={32} />);

    expect(queryIllustration('strawberry')).not.toBeNull();
  });

  test('draws the category of an unknown food', () => {
    render(<FoodIllustration name="Stinking Bishop" seedKey="dairy" size={32} />);

    expect(queryIllustration('cheese-wedge')).not.toBeNull();
  });
});
