html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--color-background);
}

#root {
  display: flex;
}

html.dark {
  color-scheme: dark;
}

/* The browser's default serif font would show while Inter loads and for letters that it lacks. */
html {
  --font-normal: Inter-Regular, system-ui, sans-serif;
  --font-medium: Inter-Medium, system-ui, sans-serif;
  --font-semibold: Inter-SemiBold, system-ui, sans-serif;
  --font-bold: Inter-Bold, system-ui, sans-serif;
}

:focus-visible {
  outline: 2px solid var(--color-primary-text);
  outline-offset: -2px;
}

/* A text field shows focus with its own border, and a sheet needs no ring around itself. */
input:focus-visible,
[role='dialog'] [tabindex='0']:not([role], [aria-label]):focus-visible {
  outline: none;
}
