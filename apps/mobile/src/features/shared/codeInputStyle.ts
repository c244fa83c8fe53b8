import type { TextStyle } from 'react-native';
import { fonts } from '../../ui/theme.ts';

/** Large, spaced characters, for a code that is compared with another screen. */
export const CODE_INPUT_STYLE: TextStyle = {
  minHeight: 60,
  fontFamily: fonts.display,
  fontSize: 30,
  letterSpacing: 6,
  textAlign: 'center',
};
