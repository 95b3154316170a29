@tailwind base;
@tailwind components;
@tailwind utilities;

/* The web page is dark before the app starts, and so are its scroll bars. */
html {
  background-color: theme("colors.background");
  color-scheme: dark;
}
