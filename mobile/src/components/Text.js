import { Text as NativeText } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** For titles and for text in a grid or bar, which have little room to grow with the system's size. */
export const COMPACT_FONT_SCALE = 1.2;

export function Text({ className, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={twMerge('font-normal text-md text-foreground', className)}
      {...props}
    />
  );
}
