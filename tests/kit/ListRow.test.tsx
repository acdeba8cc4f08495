import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from '../../src/components/ui/ListRow';

test.each([
  [1, 2],
  [2, 4],
])('at a font scale of %d a title may take %d lines', (fontScale, expectedLineCount) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  render(<ListRow title="Aurora" />);

  expect(screen.getByText('Aurora').props.numberOfLines).toBe(expectedLineCount);
});
