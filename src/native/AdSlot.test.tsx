import { render } from '@testing-library/react-native';
import { AdSlot } from './AdSlot';

test('renders nothing', () => {
  expect(render(<AdSlot />).toJSON()).toBeNull();
});
