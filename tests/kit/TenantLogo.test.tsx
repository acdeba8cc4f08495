import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { TenantLogo } from '../../src/components/ui/TenantLogo';

const TENANT = { name: 'Alfa Engenharia', logo_url: 'https://api.invalid/logo' };

const queryInitials = () => screen.queryByText('AE', { includeHiddenElements: true });

beforeEach(() => {
  render(<TenantLogo tenant={TENANT} size={40} />);
});

test('the initials show while the image loads', () => {
  expect(queryInitials()).not.toBeNull();
});

test('the loaded image replaces the initials', () => {
  fireEvent(screen.UNSAFE_getByType(Image), 'load');

  expect(queryInitials()).toBeNull();
});
