:root {
  --fontFamily: system-ui, -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif;
}

/* Breaks Japanese lines between phrases, not inside a word. */
:root:lang(ja) {
  line-break: strict;
  word-break: auto-phrase;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem / 1.5 var(--fontFamily);
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}
