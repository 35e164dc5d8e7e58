import { useCSSVariable } from 'uniwind';

/** Returns a colour token's value, for props that take no class name. */
export function useThemeColor(tokenName) {
  return useCSSVariable(`--color-${tokenName}`);
}
