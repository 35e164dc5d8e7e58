@import 'tailwindcss';
@import 'uniwind';
@import './src/theme/colors.css';
@import './src/theme/typography.css';
