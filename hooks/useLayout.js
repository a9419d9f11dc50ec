import { useWindowDimensions } from 'react-native';
import { breakpoints } from '../lib/design/tokens';

export function useLayout() {
  const { width } = useWindowDimensions();
  return { width, isTablet: width >= breakpoints.tablet, isDesktop: width >= breakpoints.desktop };
}
