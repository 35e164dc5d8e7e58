/* A phone selects a weight by font family, so each weight is a family of its own. */
@theme static {
  --font-weight-*: initial;
  --font-normal: 'Inter-Regular';
  --font-medium: 'Inter-Medium';
  --font-semibold: 'Inter-SemiBold';
  --font-bold: 'Inter-Bold';

  --text-*: initial;
  --text-3xs: 10px;
  --text-2xs: 11px;
  --text-xs: 12px;
  --text-sm: 13px;
  --text-md: 14px;
  --text-base: 16px;
  --text-lg: 17px;
  --text-xl: 20px;
  --text-2xl: 24px;
  --text-3xl: 28px;

  --breakpoint-xs: 360px;
  --breakpoint-wide: 900px;
}
