import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { FieldLabel } from '../FieldFrame';

test('a label that shrinks to fit has no fixed line height', () => {
  render(<FieldLabel label="Title" />);

  const { style } = screen.getByText('Title', { includeHiddenElements: true }).props;

  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});
