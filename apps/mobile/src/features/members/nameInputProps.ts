import type { TextInputProps } from 'react-native';

/** In-game names are not words, so the keyboard must leave them as typed. */
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;
