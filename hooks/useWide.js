// Whether the window has room for two columns.
import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../constants/layout';

export const useWide = () => useWindowDimensions().width >= WIDE_FROM;
