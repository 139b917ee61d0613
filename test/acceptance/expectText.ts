import { screen } from '@testing-library/react-native';

export function expectText(text: string | RegExp): void {
  expect(screen.getByText(text)).toBeOnTheScreen();
}
